import { expect, expectStatus, pathOf, test } from './support/fixtures';

const TICK_MS = 10;

// The watching phones run on a clock that the test winds, so a slow machine cannot fail this.
async function expectWithinThreeSeconds({ page }, locator) {
  await Promise.all([page.waitForResponse(/live-updates/), page.clock.runFor(2000)]);
  for (let wound = 2000; wound < 3000 && !(await locator.isVisible()); wound += TICK_MS) {
    await page.clock.runFor(TICK_MS);
  }
  await expect(locator).toBeVisible();
}

test('an order marked ready shows on another device and in the feed', async ({
  laundry,
  phone,
}) => {
  const order = await laundry.manager.createAt('in_process');
  const staff = await phone(laundry.staff, pathOf(order));
  const [manager, owner] = [await phone(null, pathOf(order)), await phone()];

  for (const [app, person] of [
    [manager, laundry.manager],
    [owner, laundry.owner],
  ]) {
    await app.page.clock.install();
    await app.signIn(person);
    await app.sees('B1-000001');
    await app.page.clock.pauseAt(Date.now() + 3000);
  }

  await staff.tap('Mark ready');
  await expect.poll(() => laundry.staff.read(order)).toMatchObject({ status: 'ready' });
  await expectStatus(manager, 'In process');

  await expectWithinThreeSeconds(manager, manager.page.getByRole('banner').getByText('Ready'));
  await expectWithinThreeSeconds(owner, owner.text('Sam Staff marked B1-000001 ready'));
});

test('a hidden app does not poll, and catches up when it is shown', async ({ laundry, phone }) => {
  const order = await laundry.manager.create();
  const app = await phone(laundry.staff, pathOf(order));
  const setVisibility = (value) =>
    app.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  await app.page.clock.install();
  await expectStatus(app, 'Received');
  await app.page.waitForResponse(/live-updates/);
  await setVisibility('hidden');

  const requests = [];
  app.page.on('request', (request) => requests.push(request.url()));
  await laundry.manager.move(order, 'in_process');
  await app.page.clock.runFor(120_000);
  expect(requests).toEqual([]);

  await setVisibility('visible');
  await expectStatus(app, 'In process');
});
