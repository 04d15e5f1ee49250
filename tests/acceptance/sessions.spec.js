import { randomUUID } from 'node:crypto';
import { newEmail } from '../support/laundry';
import { mailedCode } from '../support/mail';
import { expect, expectStatus, pathOf, test } from './support/fixtures';
import { endSession, setOffline } from './support/network';
import { deviceStorage, expectSaved } from './support/storage';

test.describe('after a session expires over a half-filled form and a queued move', () => {
  let app, order;
  test.beforeEach(async ({ laundry, phone }) => {
    order = await laundry.staff.create();
    app = await phone(laundry.staff, '/orders');
    await app.tap(/^B1-000001/);
    await app.sees('Timeline');

    await setOffline(app, true);
    await app.tap('Mark in process', 'Back', 'New order', 'New customer');
    await app.fill({ Name: 'Half Typed' });
    await endSession(app);
    await setOffline(app, false);
    await app.sees(/^Your session has ended/);
  });

  for (const isRestarted of [false, true]) {
    test(`the same user finds both${isRestarted ? ', even after a restart' : ''}`, async ({
      laundry,
    }) => {
      if (isRestarted) await app.page.reload();
      await expect(app.field('Email')).toHaveValue(laundry.staff.email);
      await app.signIn(laundry.staff);

      await expect(app.field('Name')).toHaveValue('Half Typed');
      await expect.poll(() => laundry.staff.read(order)).toMatchObject({ status: 'in_process' });
    });
  }

  test('a user who was deactivated meanwhile leaves no customers behind', async ({ laundry }) => {
    await laundry.owner.updateUser(laundry.staff, { active: false });
    await app.signIn(laundry.staff);
    await app.sees(/^This account has been deactivated/);
    await expect.poll(() => deviceStorage(app)).not.toMatch(/Half Typed|José/);
  });

  test('a different user finds neither', async ({ laundry }) => {
    await app.signIn(laundry.manager);
    await app.sees('Live');
    await app.page.goto('/changes');
    await app.sees('Nothing is waiting');

    expect(await deviceStorage(app)).not.toContain('Half Typed');
    expect((await laundry.manager.read(order)).status).toBe('received');
  });
});

test('sign-out warns of unsent work, keeps it, and clears the cache', async ({
  laundry,
  phone,
}) => {
  const { staff } = laundry;
  const order = await staff.create();
  const app = await phone(staff, pathOf(order));
  await expectStatus(app, 'Received');
  await expectSaved(app, 'García');

  await setOffline(app, true);
  await app.tap('Mark in process', 'Back');
  await app.openTab('More');
  await app.tap('Sign out');
  await app.sees('1 change not sent yet');
  await app.tap('Sign out anyway');
  await expect.poll(() => deviceStorage(app)).not.toMatch(/García|access_token/);

  await setOffline(app, false);
  await app.signIn(staff);
  await expect.poll(() => staff.read(order)).toMatchObject({ status: 'in_process' });
});

async function askForCode(app, email) {
  await app.fill({ Email: email });
  await app.tap('Forgot password?', 'Send code');
  await app.sees(`If ${email} has an account, its code is in that inbox.`);
}

test('a forgotten password is reset with the code from the mail', async ({ laundry, phone }) => {
  const login = { email: laundry.staff.email, password: randomUUID() };
  const app = await phone();
  await askForCode(app, login.email);
  const code = await mailedCode(login.email);

  for (const [typedCode, password, outcome] of [
    [code, 'short', 'Use at least 8 characters.'],
    [`${code}0`, login.password, /^That code is wrong or has expired/],
    [` ${code}`, login.password, 'No tasks for you'],
  ]) {
    await app.fill({ Code: typedCode, 'New password': password });
    await app.tap('Set password');
    await app.sees(outcome);
  }
  await (await phone(login)).sees('No tasks for you');
});

test('asking for a code looks the same with or without an account', async ({ laundry, phone }) => {
  for (const email of [laundry.staff.email, newEmail()]) {
    const app = await phone();
    await askForCode(app, email);
    await app.tap('Send a new code', 'Send code');
    await app.sees('Too many tries. Wait a minute, then try again.');
  }
});

test('a user changes their own name, alerts and password', async ({ laundry, phone }) => {
  const { staff } = laundry;
  const password = randomUUID();
  const app = await phone(staff, '/more');

  await app.tap('Profile');
  await app.fill({ Name: 'Samira Staff' });
  await app.tap('Save', 'Notifications');
  await app.field('New task alerts').click();
  await expect(app.field('New task alerts')).not.toBeChecked();

  await app.tap('Back', 'Change password');
  await app.fill({ 'Current password': 'not the password', 'New password': password });
  await app.tap('Save');
  await app.sees('That is not your current password.');
  await app.fill({ 'Current password': staff.password });
  await app.tap('Save');
  await app.sees('Password changed');

  await (await phone({ ...staff, password }, '/more')).sees('Samira Staff');
});
