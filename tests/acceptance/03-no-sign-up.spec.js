import { expect, test } from './support/fixtures';
import { cutOffServer, restoreServer } from './support/network';

test('Sign-in offers no way to sign up', async ({ phone }) => {
  const { page } = await phone();
  await expect(page.getByRole('button')).toHaveText(['Sign in', 'Forgot password?']);
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText(/sign.?up|register|create.*account/i);
});

test('Sign-in explains wrong details and an unreachable server', async ({ laundry, phone }) => {
  const { email, password } = laundry.owner;
  const app = await phone({ email, password: 'not the password' });
  await app.sees('Email or password is incorrect.');

  await cutOffServer(app);
  await app.signIn({ email: `${email.toUpperCase()} `, password });
  await app.sees('Could not reach the server. Check your connection.');

  await restoreServer(app);
  await app.tap('Try again');
  const tabs = [/Dashboard/, /Orders/, /Customers/, /Staff/, /More/];
  await expect(app.page.getByRole('tab')).toHaveText(tabs);
});
