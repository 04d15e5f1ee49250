import { expect, test } from './support/fixtures';
import { deviceStorage } from './support/storage';

test('a customer with an open order is archived, not deleted', async ({ laundry, phone }) => {
  await laundry.manager.create();
  const app = await phone(laundry.manager, '/customers');
  await app.tap(/^José García/, 'Delete', 'Delete');
  await app.sees(/has an open order, so they cannot be deleted/);

  await app.tap('Archive');
  await app.sees('Restore');
  await app.tap('Back');
  await app.sees('No customers yet');
  await app.choose('Archived');
  await app.tap(/^José García/, 'Restore');
  await app.sees('New order');
});

test('deleting warns of unpaid orders, and leaves only their totals', async ({
  laundry,
  phone,
}) => {
  await laundry.manager.createAt('delivered');
  const app = await phone(laundry.manager, '/orders?view=all');
  await app.tap(/^B1-000001/, /^José García/, 'Delete');
  await app.sees(/They have \$20.00 in unpaid orders/);

  await app.tap('Delete');
  await app.sees('Deleted customer', 'Total $20.00');
  await expect.poll(() => deviceStorage(app)).not.toContain('García');
});

test('a customer is added and edited, and a known phone is pointed out', async ({
  laundry,
  phone,
}) => {
  const app = await phone(laundry.manager, '/customers');
  await app.tap('New customer');
  await app.fill({ Name: '<b>Zoë</b>', Phone: '202.555.0142', Address: '9 Mill Lane' });
  await app.sees(/already on file/, 'José García');

  await app.tap('Save', 'Edit');
  await app.fill({ Email: ' Zoe@Example.com' });
  await app.tap('Save');
  await app.sees('<b>Zoë</b>', '(202) 555-0142', 'zoe@example.com', '9 Mill Lane');
  await app.tap('Back');
  await expect(app.button(/555-0142/)).toHaveCount(2);
});
