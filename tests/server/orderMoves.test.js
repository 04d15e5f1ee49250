import { randomUUID } from 'node:crypto';
import { STATUSES } from '../../src/utils/labels';
import { backdate, openLaundry } from '../support/laundry';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';
import { pickupDetails } from '../support/person';

const HOUR = 3_600_000;
const ALL = Object.keys(STATUSES);
const COURSES = [
  { name: 'pickup and delivery', details: pickupDetails(), path: ALL.slice(0, -1) },
  { name: 'walk-in', details: {}, path: ['received', 'in_process', 'ready', 'delivered'] },
];

let laundry, manager, staff;
beforeAll(async () => {
  laundry = await openLaundry();
  ({ manager, staff } = laundry);
});

function expectedOutcome(path, role, from, to) {
  if (from === 'cancelled') return 'PT422';
  if (to === 'cancelled') return from === 'delivered' ? 'PT422' : 'ok';
  if (to === path[path.indexOf(from) + 1]) return 'ok';
  if (to === path[path.indexOf(from) - 1]) return role === 'staff' ? 'PT403' : 'ok';
  return 'PT422';
}

describe.each(COURSES)('every status pair of a $name order', ({ details, path }) => {
  describe.each(['owner', 'manager', 'staff'])('as %s', (role) => {
    test.each([...path, 'cancelled'])('from %s', async (from) => {
      let order = await manager.createAt(from, details);
      const offered = Object.values((await laundry[role].read(order)).moves[from]);

      for (const to of ALL) {
        const outcome = await outcomeOf(laundry[role].move(order, to));
        const isMoved = outcome === 'ok';
        const after = await manager.read(order);

        expect([to, outcome]).toEqual([to, expectedOutcome(path, role, from, to)]);
        expect(offered.includes(to)).toBe(isMoved);
        expect(after.status).toBe(isMoved ? to : from);
        expect(after.events).toHaveLength(order.events.length + isMoved);
        if (isMoved) order = await manager.createAt(from, details);
      }
    });
  });
});

test('of simultaneous moves from one version, one wins', async () => {
  const order = await manager.create();
  const outcomes = await outcomesOf(times(8, () => staff.move(order, 'in_process')));
  expect(outcomes).toEqual([...times(7, () => 'PT409'), 'ok']);
});

test('one move sent many times at once is applied and logged once', async () => {
  const order = await manager.create();
  const change = { p_change_id: randomUUID() };
  await Promise.all(times(8, () => staff.move(order, 'in_process', change)));

  const { status_version, events } = await manager.read(order);
  expect([status_version, events.length]).toEqual([1, 2]);
});

test('an old move is stale even when the order is back in the status that it saw', async () => {
  const seen = await manager.createAt('ready');
  await manager.move(await manager.move(seen, 'in_process'), 'ready');

  await expect(staff.move(seen, 'delivered')).rejects.toMatchObject({
    status: 409,
    message: 'Order changed on another device',
  });
});

test("one change's id cannot be used for another change", async () => {
  const change = { p_change_id: randomUUID() };
  await staff.move(await manager.create(), 'in_process', change);
  expect(await outcomeOf(staff.move(await manager.create(), 'in_process', change))).toBe('PT422');
});

test('a step back from delivered clears the delivery time', async () => {
  const delivered = await manager.createAt('delivered');
  expect(delivered.delivered_at).not.toBeNull();
  expect((await manager.move(delivered, 'ready')).delivered_at).toBeNull();
});

test.each([null, '  ', 'x'.repeat(301)])(
  'cancelling needs a reason that fits (%#)',
  async (reason) => {
    const cancelling = manager.move(await manager.create(), 'cancelled', { p_reason: reason });
    await expect(cancelling).rejects.toMatchObject({ code: 'PT422', hint: 'reason' });
  },
);

describe('a queued move is dated', () => {
  async function hoursBeforeArrival(waitedHours) {
    const order = await manager.create();
    await backdate(order, 5);
    const moved = await staff.move(order, 'in_process', { p_waited_ms: waitedHours * HOUR });
    return (Date.parse(moved.updated_at) - Date.parse(moved.events.at(-1).created_at)) / HOUR;
  }

  test.each([
    ['at the tap', 2, 2],
    ['never in the future', -2, 0],
    ["never before the order's last move", 9, 5],
  ])('%s', async (_, waitedHours, hours) => {
    expect(await hoursBeforeArrival(waitedHours)).toBeCloseTo(hours, 1);
  });
});

test('notes are appended with their author, and leave the intake notes alone', async () => {
  const order = await manager.create({ notes: 'No starch' });
  const text = `<b>"Wine"</b> on the cuff'); --`;
  const noted = await staff.note(order, ` ${text} `);

  expect(noted.notes).toBe('No starch');
  expect(noted.later_notes).toMatchObject([{ note: text, author_name: staff.name }]);
  await expect(staff.note(order, 'x'.repeat(2001))).rejects.toThrow('2,000 characters');
});
