import { rowsOf } from '../support/stack';
import { expect, expectStatus, pathOf, test } from './support/fixtures';
import * as network from './support/network';
import { expectSaved } from './support/storage';

const OFFLINE = 'Offline — showing saved data';

test('saved data opens with no server and an expired token', async ({ laundry, phone }) => {
  const { owner } = laundry;
  await owner.pay(await owner.create());
  const app = await phone(owner);
  await app.sees('$20.00 booked');
  await app.openTab('Orders');
  await app.tap(/^B1-000001/);
  await expectSaved(app, 'line_total');

  await network.cutOffServer(app);
  await network.expireToken(app);
  await app.page.goto('/');
  await app.sees('$20.00 booked', OFFLINE, 'Not live');
  await app.openTab('Orders');
  await app.tap(/^B1-000001/);
  await app.sees('8 × Shirt');
});

test('several offline steps show as pending everywhere, then apply', async ({ laundry, phone }) => {
  const { staff } = laundry;
  const order = await staff.create();
  const app = await phone(staff, '/orders');
  await app.tap(/^B1-000001/, 'Add note');

  await network.setOffline(app, true);
  await app.fill({ Note: 'Button missing' });
  await app.tap('Save note', 'Mark in process', 'Mark ready', 'Mark paid', 'Cash');
  await app.sees('Button missing', 'Paid (pending)');
  await app.tap('Back');
  await expect(app.button(/^B1-000001/)).toContainText('PendingReady');
  await app.tap(/4 changes waiting/);
  await app.sees('Note: Button missing', 'Mark ready', 'Cash payment of $20.00');

  await network.setOffline(app, false);
  await app.sees('Nothing is waiting');
  expect(await staff.read(order)).toMatchObject({ status: 'ready', paid: true, later_notes: [{}] });
});

test('a conflict names the order, reloads it and stays listed', async ({ laundry, phone }) => {
  const order = await laundry.staff.create();
  const app = await phone(laundry.staff, pathOf(order));
  await expectStatus(app, 'Received');
  await network.setOffline(app, true);
  await app.tap('Mark in process');
  await laundry.manager.move(order, 'cancelled');

  await network.setOffline(app, false);
  await app.sees('Order changed on another device', 'Your change to B1-000001 was not applied.');
  await expectStatus(app, 'Cancelled');

  await app.page.reload();
  await app.tap('1 change not applied', 'Dismiss');
  await app.sees('Nothing is waiting');
});

test('a change that keeps failing can be retried or discarded', async ({ laundry, phone }) => {
  const { staff } = laundry;
  const order = await staff.create();
  const app = await phone(staff, pathOf(order));
  await app.page.route('**/move_order', (route) => route.abort());

  await app.tap('Mark in process', 'Mark paid', 'Card', /2 changes waiting/);
  await app.tap('Retry', 'Discard', 'Discard');
  await app.sees('Nothing is waiting');
  expect(await staff.read(order)).toMatchObject({ status: 'received', paid: true });
});

test('an order saved offline, then with its reply lost, is made once', async ({
  laundry,
  phone,
}) => {
  const app = await phone(laundry.staff, '/orders/new');
  await app.fill({ 'Find customer': 'Anna 202 555 0199' });
  await app.tap(/^New customer/, 'Add Shirt');

  await network.setOffline(app, true);
  await app.tap('Save order');
  await app.sees(/^This needs a connection/);
  await network.setOffline(app, false);
  await expect(app.text(OFFLINE)).toHaveCount(0);

  await network.loseNextReply(app, 'create_order');
  await app.tap('Save order');
  await expect.poll(() => laundry.staff.list()).toHaveLength(1);
  await app.sees(/^This needs a connection/);
  await app.fill({ Name: 'Ana' });
  await app.tap('More Shirt', 'Save order');
  await app.sees('B1-000001', 'Total $5.00');

  const { orders, customers } = await rowsOf(laundry.business);
  expect(orders).toMatchObject([{ total: 500 }]);
  expect(customers.map(({ name }) => name).sort()).toEqual(['Ana', 'José García']);
});

test('an unconfirmed order that comes back after a restart is not typed over', async ({
  laundry,
  phone,
}) => {
  const app = await phone(laundry.staff, '/orders/new');
  async function saveOrderFor(customer) {
    await app.fill({ 'Find customer': customer });
    await app.tap(/^New customer/, 'Add Shirt', 'Save order');
  }
  await network.loseNextReply(app, 'create_order');
  await saveOrderFor('Ana 202 555 0199');
  await app.sees(/^This needs a connection/);
  await app.tap('Back');
  await app.sees(/^It may already be saved/);

  await app.page.reload();
  await app.tap('Start a different order');
  await saveOrderFor('Bob 202 555 0188');
  await app.sees('B1-000002');
  const names = (await laundry.staff.list()).map(({ customer }) => customer.name);
  expect(names.sort()).toEqual(['Ana', 'Bob']);
});

test('a connection that hangs shows a spinner, then offline, then recovers', async ({
  laundry,
  phone,
}) => {
  const app = await phone(laundry.manager, '/orders');
  await app.sees('No orders here');
  await network.hangServer(app);

  await app.openTab('Customers');
  await expect(app.field('Loading')).toBeVisible();
  await app.sees(OFFLINE, 'Nothing saved to show');

  await network.restoreServer(app);
  await app.sees('José García');
  await expect(app.text(OFFLINE)).toHaveCount(0);
});

test('a damaged cache is dropped, and the queue is still sent', async ({ laundry, phone }) => {
  const order = await laundry.staff.create();
  const app = await phone(laundry.staff, pathOf(order));
  await expectSaved(app, 'line_total');
  await network.cutOffServer(app);
  await app.tap('Mark in process');
  await app.sees('1 change waiting');

  await app.page.addInitScript(() => {
    localStorage[Object.keys(localStorage).find((key) => key.endsWith(':cache'))] = '{"clientSt';
  });
  await app.page.reload();
  await network.restoreServer(app);
  await expect.poll(() => laundry.staff.read(order)).toMatchObject({ status: 'in_process' });
});

test('a screen that crashes shows a way back', async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, pathOf(await laundry.staff.create()));
  await expectSaved(app, 'line_total');
  await app.page.addInitScript(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith(':cache'));
    localStorage[key] = localStorage[key].replace('"items":', '"lost":');
  });

  await app.page.reload();
  await app.sees('This screen ran into a problem');
  expect(app.faults.splice(0)).not.toEqual([]);

  await app.tap('Try again');
  await app.sees('8 × Shirt');
});
