import * as fc from 'fast-check';
import { moveChange, noteChange, paymentChange, withPending } from '../../src/utils/changes';
import { afterApplied, afterRefused, append, isWaiting } from '../../src/utils/queueRules';
import { forAll } from '../support/property';

const orderNamed = (id) => ({ id, number: id, status: 'received', status_version: 4, total: 500 });
const TAPS = {
  move: (order) => moveChange(order, order.status === 'received' ? 'in_process' : 'received'),
  note: (order) => noteChange(order, 'Stain'),
  payment: (order) => paymentChange(order, 'cash', '$5.00'),
};

function queueOf(taps) {
  return taps.reduce((entries, [kind, orderId, queuedAt = 0]) => {
    const onScreen = withPending(orderNamed(orderId), entries);
    return append(entries, { ...TAPS[kind](onScreen), queuedAt });
  }, []);
}

const anyTap = fc.tuple(fc.constantFrom(...Object.keys(TAPS)), fc.constantFrom(...'ABC'), fc.nat());
const anyQueue = fc.array(anyTap, { minLength: 1, maxLength: 12 }).map(queueOf);

test('entries sort back into tap order, whatever the clock did between taps', () =>
  forAll(anyQueue, (entries) => {
    expect([...entries].reverse().sort((a, b) => a.position - b.position)).toEqual(entries);
  }));

test('a refusal ends its entry and later moves of that order, and nothing else', () =>
  forAll(anyQueue, (entries) => {
    const [refused, ...later] = entries;
    const ended = later.filter(
      ({ kind, orderId }) => kind === 'move' && orderId === refused.orderId,
    );
    const after = afterRefused(entries, refused, 'No').slice(0, entries.length);

    expect(after.filter(isWaiting)).toEqual(later.filter((entry) => !ended.includes(entry)));
    expect(after.map(({ id }) => id)).toEqual(entries.map(({ id }) => id));
  }));

test('laying the queue over an order that already holds it changes nothing more', () =>
  forAll(anyQueue, (entries) => {
    const once = withPending(orderNamed('A'), entries);
    expect(withPending(once, entries)).toEqual(once);
  }));

test.each([
  ['in_process', 9],
  ['ready', null],
])('after a reply that shows %s, the next move has version %s', (status, statusVersion) => {
  const entries = queueOf([
    ['move', 'A'],
    ['move', 'A'],
  ]);
  const after = afterApplied(entries, entries[0], { status, status_version: 9 });
  expect(after).toMatchObject([{ from: 'in_process', statusVersion }]);
});
