import { outcomeOf } from '../support/outcomes';
import { expect, expectStatus, pathOf, test } from './support/fixtures';

test('received cannot jump to delivered, on screen or by force', async ({ laundry, phone }) => {
  const { staff } = laundry;
  const order = await staff.create();
  const app = await phone(staff, pathOf(order));

  await expect(app.button(/^Mark (?!paid)/)).toHaveText(['Mark in process']);
  expect(await outcomeOf(staff.move(order, 'delivered'))).toBe('PT422');

  await app.tap('Mark in process', 'Mark ready', 'Mark delivered');
  await app.sees('Collect $20.00 now?');
  await app.tap('Cash');
  await expect.poll(() => staff.read(order)).toMatchObject({ status: 'delivered', paid: true });
  await expect(app.card('Timeline')).toContainText(/DeliveredToday \d\d:\d\d · Sam Staff/);
  await expect(app.button(/Step back|Undo payment|Cancel|Assign task/)).toHaveCount(0);
});

test('a manager steps back, undoes a payment and cancels with a reason', async ({
  laundry,
  phone,
}) => {
  const { manager } = laundry;
  const order = await manager.createAt('ready');
  const app = await phone(manager, pathOf(order));

  await app.tap('Step back', 'Step back');
  await expectStatus(app, 'In process');
  await app.tap('Mark paid', 'Card', 'Undo payment', 'Undo payment');
  await app.sees('Unpaid');

  await app.tap('Cancel', 'Cancel order');
  await app.sees('Enter the reason.');
  await app.fill({ Reason: 'Entered twice' });
  await app.tap('Cancel order');
  await app.sees('Cancelled: Entered twice');
  await expect.poll(() => manager.read(order)).toMatchObject({ status: 'cancelled', paid: false });
});
