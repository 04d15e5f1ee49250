import { registerPhone } from '../support/gateway';
import { pickupDetails } from '../support/person';
import { expect, pathOf, test } from './support/fixtures';

test('an assigned pickup is pushed, and shows under Today', async ({ laundry, phone }) => {
  const order = await laundry.manager.create(pickupDetails());
  const handset = await registerPhone(laundry.staff);
  const staff = await phone(laundry.staff);
  await staff.sees('No tasks for you');
  await staff.openTab('Orders');

  const manager = await phone(laundry.manager, pathOf(order));
  await manager.tap('Assign task');
  await expect(manager.field('Kind')).toHaveValue('pickup');
  await manager.choose('Sam Staff');
  await manager.tap('Assign');
  await manager.sees('Pickup · Sam Staff');

  await expect.poll(handset.pushes).toMatchObject([{ title: 'New pickup task for B1-000001' }]);
  await staff.tap(/^New pickup task for B1-000001/);
  await staff.sees('Today', 'Pickup · B1-000001', '12 Alder Road', 'José García · collect $20.00');
  await expect(staff.page.getByRole('tab', { name: 'My Tasks' })).toContainText('1');
});

test('an unassigned task is reassigned, and then cancelled', async ({ laundry, phone }) => {
  const { manager, staff } = laundry;
  const order = await manager.create();
  await manager.assign(order, staff);
  await manager.updateUser(staff, { active: false });

  const app = await phone(manager);
  await app.tap(/^Unassigned tasks/, /^B1-000001/, /^Wash · Unassigned/);
  await app.choose('Max Manager');
  await app.tap('Save');
  await app.sees('Wash · Max Manager');

  await app.page.goto('/more');
  await app.tap(/^My Tasks/, /^Wash · B1-000001/, /^Wash · Max/, 'Cancel task', 'Cancel task');
  await expect.poll(() => manager.read(order)).toMatchObject({ tasks: [{ status: 'cancelled' }] });
});
