import { backdate } from '../support/laundry';
import { expect, test } from './support/fixtures';

test('an order due an hour ago counts as overdue, with a red badge', async ({ laundry, phone }) => {
  const { manager } = laundry;
  await backdate(await manager.create(), 49);
  await backdate(await manager.createAt('delivered'), 49);
  await manager.create();

  const app = await phone(manager);
  await app.tap(/^Overdue orders 1 /);
  await expect(app.button(/^B1-/)).toHaveText([/B1-000001.*Due 1 h ago/]);
  await expect(app.text('Overdue').locator('..')).toHaveCSS('background-color', 'rgb(222, 12, 0)');

  await app.tap('Clear filter: Overdue orders');
  await expect(app.button(/^B1-/)).toHaveText([/B1-000001/, /B1-000003/]);
});
