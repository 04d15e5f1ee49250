import { expect, pathOf, test } from './support/fixtures';

test('staff of Branch A find nothing of a Branch B customer', async ({ laundry, phone }) => {
  const { addCustomer, branchB, owner, staff } = laundry;
  const { id } = await addCustomer('Josephine Baker', '+12025550177', branchB);
  const order = await owner.create({ branch_id: branchB.id, customer_id: id });

  const app = await phone(staff, '/orders');
  await app.fill({ 'Search orders': 'Baker' });
  await app.sees('No orders match');

  await app.tap('New order');
  await app.fill({ 'Find customer': 'jose' });
  await app.sees('José García');
  await expect(app.text('Josephine Baker')).toHaveCount(0);

  await app.page.goto(pathOf(order));
  await app.sees('This order was not found in your branches.');
});
