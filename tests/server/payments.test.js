import { openLaundry } from '../support/laundry';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';

let manager, staff;
beforeEach(async () => {
  ({ manager, staff } = await openLaundry());
});

const revenueToday = async () => (await manager.dashboard()).figures.revenue_today.value;

test('a free order is not counted or listed as unpaid', async () => {
  await manager.createAt('delivered', { discount: 2000 });
  const { delivered_unpaid } = (await manager.dashboard()).figures;
  expect([delivered_unpaid.value, await manager.list(delivered_unpaid.filter)]).toEqual([0, []]);
});

test('a 20.00 order marked paid twice is 20.00 of revenue', async () => {
  const order = await manager.create();
  expect(await outcomesOf(times(2, () => staff.pay(order)))).toEqual(['PT409', 'ok']);
  expect(await revenueToday()).toBe(2000);
  expect((await manager.read(order)).payments).toMatchObject([
    { amount: 2000, method: 'cash', taker_name: staff.name },
  ]);
});

test('a payment is stale once the total has changed or the order is cancelled', async () => {
  const seen = await manager.create();
  const discounted = await manager.edit(seen, { discount: 100 });
  expect(await outcomeOf(staff.pay(seen))).toBe('PT409');

  await manager.move(discounted, 'cancelled');
  expect(await outcomeOf(staff.pay(discounted))).toBe('PT409');
  expect(await revenueToday()).toBe(0);
});

test.each([
  ['undoing a payment', (order) => manager.undoPayment(order)],
  ['cancelling a paid order', (order) => manager.move(order, 'cancelled')],
])('%s adds a negative payment with the same method', async (_, reverse) => {
  const paid = await staff.pay(await manager.create(), { p_method: 'card' });
  const after = await reverse(paid);

  expect(after.paid).toBe(false);
  expect(after.payments).toMatchObject([paid.payments[0], { amount: -2000, method: 'card' }]);
  expect(await revenueToday()).toBe(0);
});

test('an undo from a stale copy leaves a later payment alone', async () => {
  const seen = await staff.pay(await manager.create());
  await staff.pay(await manager.undoPayment(seen));

  expect(await outcomeOf(manager.undoPayment(seen))).toBe('PT409');
  expect(await revenueToday()).toBe(2000);
});

test('an unknown method is refused', async () => {
  expect(await outcomeOf(staff.pay(await manager.create(), { p_method: 'iou' }))).toBe('PT422');
});
