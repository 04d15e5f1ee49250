import { CACHE_CHARACTERS, serializeWithinBound } from '../../src/utils/cacheBound';
import { times } from '../support/outcomes';

const query = (queryKey, data, dataUpdatedAt = 0) => ({ queryKey, state: { data, dataUpdatedAt } });
const save = (queries) => serializeWithinBound({ clientState: { queries } });
const queriesIn = (text) => JSON.parse(text).clientState.queries;

test("a full cache keeps the profile, the user's tasks and their orders, then the latest reads", () => {
  const orders = times(200, (n) => query(['order', n], { notes: 'x'.repeat(10_000) }, n));
  const saved = save([...orders, query(['profile'], {}), query(['myTasks'], [{ id: 3 }])]);
  const keys = queriesIn(saved).map(({ queryKey }) => queryKey.join(' '));

  expect(saved.length).toBeLessThan(CACHE_CHARACTERS);
  expect(keys.slice(0, 5)).toEqual(['profile', 'myTasks', 'order 3', 'order 199', 'order 198']);
});

test('a long list is saved with its first pages only', () => {
  const list = { pages: ['a', 'b', 'c'], pageParams: [null, 1, 2] };
  const [{ state }] = queriesIn(save([query(['orders'], list)]));
  expect(state.data).toEqual({ pages: ['a', 'b'], pageParams: [null, 1] });
});
