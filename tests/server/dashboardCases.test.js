import { dashboardAt } from '../support/dashboardAt';
import { openLaundry } from '../support/laundry';
import { outcomeOf } from '../support/outcomes';
import { hoursFromNow } from '../support/person';
import { sql } from '../support/stack';

async function paidOrder(owner, paidAt, createdAt = paidAt) {
  const { id } = await owner.pay(await owner.create());
  await sql('update orders set created_at = $2 where id = $1', id, createdAt);
  await sql('update payments set created_at = $2 where order_id = $1', id, paidAt);
}

async function moneyAt(owner, now) {
  const { revenue_today, booked_today } = (await dashboardAt(owner, now)).figures;
  return { revenue: revenue_today.value, booked: booked_today.value };
}

test("an order created on Monday and paid on Wednesday is Monday's booked and Wednesday's revenue", async () => {
  const { owner } = await openLaundry({ timezone: 'UTC' });
  await paidOrder(owner, '2026-03-11T10:00Z', '2026-03-09T10:00Z');

  expect(await moneyAt(owner, '2026-03-09T20:00Z')).toEqual({ revenue: 0, booked: 2000 });
  expect(await moneyAt(owner, '2026-03-11T20:00Z')).toEqual({ revenue: 2000, booked: 0 });
});

test('in Costa Rica a payment at 00:30 UTC on 11 March counts on 10 March', async () => {
  const { owner } = await openLaundry({ timezone: 'America/Costa_Rica' });
  await paidOrder(owner, '2026-03-11T00:30Z');

  expect((await moneyAt(owner, '2026-03-10T23:00-06:00')).revenue).toBe(2000);
  expect((await moneyAt(owner, '2026-03-11T01:00-06:00')).revenue).toBe(0);
});

test.each([
  ['2026-03-29', 23],
  ['2026-10-25', 25],
])('in London %s has %i hours, and nothing is counted twice', async (day, hours) => {
  const { owner } = await openLaundry({ timezone: 'Europe/London' });
  await paidOrder(owner, `${day}T00:30Z`);
  await paidOrder(owner, `${day}T01:30Z`);

  const { revenue_bars: bars } = await dashboardAt(owner, `${day}T20:00Z`, { period: 'today' });
  expect(bars).toHaveLength(hours);
  expect(bars.map(({ value }) => value).filter(Boolean)).toEqual([2000, 2000]);
});

test('with nothing behind them averages are null, and only unused branches are empty', async () => {
  const { owner, branchB } = await openLaundry();
  await owner.createAt('cancelled');
  const { has_orders, figures, status_hours } = await owner.dashboard();

  expect(has_orders).toBe(true);
  expect([figures.turnaround_hours.value, figures.ready_on_time.value]).toEqual([null, null]);
  expect(status_hours.received).toBeNull();
  expect((await owner.dashboard({ branch_id: branchB.id })).has_orders).toBe(false);
});

test('a task cancelled before it was due is left out, and one cancelled later is missed', async () => {
  const { manager, staff } = await openLaundry();
  const order = await manager.create();
  for (const [dueIn, step] of [
    [1, 'done'],
    [-1, 'done'],
    [1, 'cancelled'],
    [-1, 'cancelled'],
    [-1, 'in_progress'],
  ]) {
    await manager.step(await manager.assign(order, staff, { due_at: hoursFromNow(dueIn) }), step);
  }

  const [row] = (await dashboardAt(manager, hoursFromNow(2))).staff;
  expect(row).toMatchObject({ user_id: staff.id, done_today: 2, overdue: 1, on_time: 1, due: 4 });
});

test('an unknown period or a malformed branch is refused', async () => {
  const { owner } = await openLaundry();
  expect(await outcomeOf(owner.dashboard({ period: '1y' }))).toBe('PT422');
  expect(await outcomeOf(owner.dashboard({ branch_id: 'main' }))).toBe('PT422');
});
