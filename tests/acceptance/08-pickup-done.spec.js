import { pickupDetails } from '../support/person';
import { expect, expectStatus, pathOf, test } from './support/fixtures';
import { expectStoredPhoto, giveStaffAPickup } from './support/tasks';

const HAS_ENOUGH_DATA = 4;

test('a pickup done with a photo makes the order received', async ({ laundry, phone }) => {
  await giveStaffAPickup(laundry);
  const app = await phone(laundry.staff);
  await app.tap('Start', 'Done');
  await app.pickPhoto();
  await app.sees('No tasks for you');

  await app.openTab('Orders');
  await app.tap(/^B1-000001/);
  await expectStatus(app, 'Received');
  await expectStoredPhoto(app);
  await app.tap('Photo 1');
  await expect(app.page.getByRole('dialog', { name: 'Photo 1' })).toBeVisible();
});

test("a driver's status buttons work their delivery task", async ({ laundry, phone }) => {
  const { manager, staff } = laundry;
  const order = await manager.createAt('in_process', pickupDetails());
  await manager.assign(order, staff, { kind: 'delivery' });

  const app = await phone(staff);
  await app.sees('Order is not ready yet');
  await app.tap(/^Delivery · B1/, 'Mark ready', 'Mark out for delivery', 'Mark delivered');
  await app.pickPhoto();
  await app.tap('Leave unpaid');

  const finished = { status: 'delivered', paid: false, tasks: [{ status: 'done' }] };
  await expect.poll(() => manager.read(order)).toMatchObject(finished);
});

test('a file that is no image gets a message', async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, pathOf(await laundry.staff.create()));
  for (const mimeType of ['image/jpeg', 'text/plain']) {
    await app.tap('Add photo');
    await app.pickPhoto({ name: 'list', mimeType, buffer: Buffer.from('3 shirts') });
    await app.sees(/^That file is not a photo/);
    await app.tap('OK');
  }
  await app.sees('No photos yet');
});

test("the tag's photo shows beside its field, and is attached", async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, `/orders/new?customerId=${laundry.customer.id}`);
  await app.page.context().grantPermissions(['camera']);
  await app.tap('Add Shirt', 'Delivery address, tag or notes', 'Photograph tag');
  await expect(app.page.locator('video')).toHaveJSProperty('readyState', HAS_ENOUGH_DATA);
  await app.tap('Take photo');
  await expect(app.button('Tag photo')).toBeVisible();

  await app.fill({ 'Tag code': 'T-41' });
  await app.tap('Save order');
  await app.sees('Tag T-41');
  await expectStoredPhoto(app);
});
