import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { inviteStaff } from './support/invite';

test('invited staff are active, and must change their password first', async ({
  laundry,
  phone,
}) => {
  const owner = await phone(laundry.owner);
  const login = await inviteStaff(owner, 'Branch A');
  await expect(owner.button(/Nia Lane/)).toHaveText(/Staff · Branch A.*Active/);

  const nia = await phone(login);
  await nia.sees('Choose your own password to replace the temporary one.');
  await nia.page.reload();
  await nia.fill({ 'New password': login.password });
  await nia.tap('Set password');
  await nia.sees(/^Choose a password that is different/);
  await expect(nia.page.getByRole('tab')).toHaveCount(0);

  await nia.fill({ 'New password': randomUUID() });
  await nia.tap('Set password');
  await expect(nia.page.getByRole('tab')).toHaveText([/My Tasks/, /Orders/, /More/]);
});

test('a mistyped invite can be deleted', async ({ laundry, phone }) => {
  const app = await phone(laundry.manager);
  await inviteStaff(app);
  await app.tap(/Nia Lane/, 'Delete', 'Delete');
  await app.sees('Sam Staff');
  await expect(app.text('Nia Lane')).toHaveCount(0);
});

test('deactivated staff are signed out and refused until reactivated', async ({
  laundry,
  phone,
}) => {
  const staff = await phone(laundry.staff);
  await staff.sees('No tasks for you');

  const manager = await phone(laundry.manager, '/staff');
  await manager.tap(/Sam Staff/, 'Deactivate', 'Deactivate');
  await staff.sees(/This account has been deactivated/);
  await (await phone(laundry.staff)).sees(/This account has been deactivated/);

  await manager.tap('Reactivate');
  await manager.sees('Send the mail again');
  await staff.signIn(laundry.staff);
  await staff.sees('No tasks for you');
});
