import { dueChoices } from '../../src/utils/orderDraft';
import { groupTasks } from '../../src/utils/tasks';
import { createCalendar } from '../../src/utils/time';

test("times are shown in the business's zone", () => {
  const now = Date.parse('2026-03-11T01:00Z');
  expect(createCalendar('America/Costa_Rica').when('2026-03-11T00:30Z', now)).toBe('Today 18:30');
  expect(createCalendar('Asia/Kolkata').when('2026-03-11T19:00Z', now)).toBe('Tomorrow 00:30');
});

test("times are taken in the business's zone", () => {
  const time = createCalendar('Pacific/Kiritimati').fromWallClock('2026-03-11T09:00');
  expect(time).toBe('2026-03-10T19:00:00.000Z');
});

test('"Tomorrow" keeps the time of day across a clock change', () => {
  const london = createCalendar('Europe/London');
  const [, tomorrow] = dueChoices('2026-03-28T17:00Z', london, Date.parse('2026-03-28T09:00Z'));
  expect(tomorrow).toMatchObject({ label: 'Tomorrow', time: '2026-03-29T16:00:00.000Z' });
});

test('"Today" never offers a time that has passed', () => {
  const now = Date.parse('2026-03-10T15:00Z');
  const [today] = dueChoices('2026-03-12T09:00Z', createCalendar('UTC'), now);
  expect(today.time).toBe('2026-03-10T19:00:00.000Z');
});

test("tasks are grouped by the business's day", () => {
  const tasks = ['2026-03-11T06:30Z', '2026-03-11T05:30Z', '2026-03-11T00:30Z'].map((due_at) => ({
    status: 'open',
    due_at,
  }));
  const calendar = createCalendar('America/Costa_Rica');
  const groups = groupTasks([{ tasks }], calendar, Date.parse('2026-03-11T01:00Z'));

  expect(groups.map(({ title, data }) => [title, data.map(({ task }) => task)])).toEqual([
    ['Overdue', [tasks[2]]],
    ['Today', [tasks[1]]],
    ['Later', [tasks[0]]],
  ]);
});
