import { expect, test } from './support/fixtures';

test('the dashboard of a business with no orders leads to the first one', async ({
  laundry,
  phone,
}) => {
  const app = await phone(laundry.owner);
  await app.sees('No orders yet — create the first one');
  await app.tap('Create order');
  await expect(app.field('Find customer')).toBeFocused();
});

test('with no prices, a manager is told whom to ask', async ({ laundry, phone }) => {
  const { owner, manager, shirt, wash } = laundry;
  for (const { id } of [shirt, wash]) await owner.saveService({ id, active: false });

  const app = await phone(manager);
  await app.tap('Create order');
  await app.sees('The price list is empty. Ask the owner to add a service.');
});
