import { expect, expectStatus, test } from './support/fixtures';
import { cutOffServer, restoreServer, setOffline } from './support/network';
import { expectSaved } from './support/storage';
import { expectStoredPhoto, giveStaffAPickup } from './support/tasks';

async function expectPendingThenSynced(app, reconnect) {
  await app.sees('Offline — showing saved data', '2 changes waiting', 'Pending');
  await app.tap(/^Pickup · B1-000001/);
  await expectStatus(app, 'Received');
  await expect(app.button('Photo 1')).toContainText('Pending');

  await reconnect();
  await expect(app.text(/^(Pending|Offline.*)$/)).toHaveCount(0);
  await expect(app.card('Timeline')).toContainText(/ReceivedToday \d\d:\d\d · Sam Staff/);
  await expectStoredPhoto(app);
}

let app;
test.beforeEach(async ({ laundry, phone }) => {
  const order = await giveStaffAPickup(laundry);
  app = await phone(laundry.staff);
  await expectSaved(app, `"order","${order.id}"`);
});

test('a task done offline is pending, and syncs on reconnecting', async () => {
  await setOffline(app, true);
  await app.tap('Done');
  await app.pickPhoto();
  await expectPendingThenSynced(app, () => setOffline(app, false));
});

test('it survives a reload while the server is out of reach', async () => {
  await cutOffServer(app);
  await app.tap('Done');
  await app.pickPhoto();
  await app.sees('2 changes waiting');

  await app.page.reload();
  await expectPendingThenSynced(app, () => restoreServer(app));
});
