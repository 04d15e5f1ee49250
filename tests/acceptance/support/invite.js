import { newEmail } from '../../support/laundry';

/** Invites Nia Lane as staff, and returns her login as the inviter sees it. */
export async function inviteStaff(app, branch) {
  const email = newEmail();
  await app.openTab('Staff');
  await app.tap('Invite someone');
  await app.fill({ Name: 'Nia Lane', Email: email });
  if (branch) await app.choose(branch);
  await app.tap('Send invite');
  await app.sees(`A code to set their password was mailed to ${email}.`);

  await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Copy password');
  await app.sees('Copied');
  const password = await app.page.evaluate(() => navigator.clipboard.readText());
  await app.tap('Done');
  return { email, password };
}
