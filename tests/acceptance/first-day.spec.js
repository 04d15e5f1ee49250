import { randomUUID } from 'node:crypto';
import { newEmail } from '../support/laundry';
import { mailedCode } from '../support/mail';
import { runCreateBusiness } from '../support/operator';
import { expect, test } from './support/fixtures';
import { inviteStaff } from './support/invite';

test('a new business gets from the operator’s script to a delivered order', async ({ phone }) => {
  const owner = await phone(await runCreateBusiness('First Day Laundry', newEmail()));
  await owner.fill({ 'New password': randomUUID() });
  await owner.tap('Set password', 'Create order', 'Add a branch');
  await owner.fill({ Name: 'High Street', Prefix: 'hs' });
  await owner.tap('Save', 'Add a price');
  await owner.fill({ Name: 'Duvet', Price: '£18,50' });
  await owner.tap('Save');
  await expect(owner.button('Add Duvet')).toBeVisible();
  await owner.tap('Back');

  const { email } = await inviteStaff(owner);
  await owner.openTab('Customers');
  await owner.tap('New customer');
  await owner.fill({ Name: 'Mary Anning', Phone: '020 7946 0958' });
  await owner.tap('Save', 'New order', 'Add Duvet', 'Save order');
  await owner.sees('HS-000001', 'Total £18.50');
  await owner.page.goto('/');

  const nia = await phone();
  await nia.fill({ Email: email });
  await nia.tap('Forgot password?', 'I already have a code');
  await nia.fill({ Code: await mailedCode(email), 'New password': randomUUID() });
  await nia.tap('Set password');
  await nia.openTab('Orders');
  await nia.fill({ 'Search orders': '+44 20 7946 0958' });
  await nia.tap(/^HS-000001/, 'Mark in process', 'Mark ready', 'Mark delivered', 'Card');

  await expect(owner.button(/^Revenue today £18.50/)).toBeVisible();
  await expect(owner.button('Delivered 1 today')).toBeVisible();
});
