import { timesAfterPickup } from '../../src/utils/orderDraft';

const at = (dayAndHour) => `2026-03-${dayAndHour}:00:00.000Z`;
const draft = {
  pickup_window_start: at('02T10'),
  pickup_window_end: at('02T13'),
  due_at: at('04T09'),
};

test.each([
  ['keeps its length', '03T15', '03T18', '04T09'],
  ['pushes back a due time that it overtakes', '06T10', '06T13', '08T13'],
])('a moved pickup window %s', (_, start, end, due) => {
  expect(timesAfterPickup(draft, at(start))).toEqual({
    pickup_window_end: at(end),
    due_at: at(due),
  });
});
