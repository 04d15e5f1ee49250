import { rowsOf } from '../support/stack';
import { expect, expectStatus, pathOf, test } from './support/fixtures';

async function countTaps({ page, sees }) {
  await sees('No orders here');
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

// Typed on the keyboard, so a field that lacks the focus would get nothing.
async function startOrderForJose(app) {
  await app.tap('New order');
  await expect(app.field('Find customer')).toBeFocused();
  await app.page.keyboard.type('jose');
  await app.tap(/^José García/);
}

test('3 shirts and 4.5 kg less 1.00 total 20.00, in 8 taps', async ({ laundry, phone }) => {
  const app = await phone(laundry.manager, '/orders');
  const taps = await countTaps(app);

  await startOrderForJose(app);
  await app.tap('Add Shirt', 'Add Shirt', 'Add Shirt', 'Add Wash & fold');
  await app.page.waitForFunction(() => document.activeElement.selectionStart === 0);
  await app.page.keyboard.type('4,5');
  await app.field('Discount').click();
  await app.page.keyboard.type('1.00');
  await expect(app.field('Total')).toContainText('$20.00');
  await app.tap('Save order');

  await app.sees('B1-000001', '3 × Shirt', '4.5 kg Wash & fold', 'Total $20.00');
  expect(await taps()).toBeLessThanOrEqual(8);
});

test('one item for a known customer takes 4 taps', async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, '/orders');
  const taps = await countTaps(app);

  await startOrderForJose(app);
  await app.tap('Add Shirt');
  await expect(app.field('Discount')).toHaveCount(0);
  await app.tap('Save order');

  await app.sees('Total $2.50');
  expect(await taps()).toBeLessThanOrEqual(4);
  await app.tap('Back');
  await app.sees('B1-000001');
});

test('Save tapped twice makes one order and one event', async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, '/orders');
  await startOrderForJose(app);
  await app.tap('Add Shirt');
  await app.button('Save order').dblclick();
  await expectStatus(app, 'Received');

  const { orders, activity_events } = await rowsOf(laundry.business);
  expect([orders.length, activity_events.length]).toEqual([1, 1]);
});

test('bad input is marked at its field and kept until mended', async ({ laundry, phone }) => {
  const app = await phone(laundry.manager, '/orders/new');
  await app.fill({ 'Find customer': 'Ana Silva 555 0199' });
  await app.tap(/^New customer/, 'Add Shirt');
  await app.choose('Pickup');
  await app.fill({ 'Shirt quantity': '1,5', Discount: '2.500' });
  await app.tap('Save order');

  await app.sees(/with its area code/, 'Enter the pickup address.', /whole number from 1 to 500/);
  await app.sees('Do you mean 2.50 or 2500? Type it that way.');
  await app.tap('Back', 'Keep editing');
  await expect(app.field('Shirt quantity')).toHaveValue('1,5');

  await app.fill({ Phone: '(202) 555 0199', 'Pickup address': '4 Elm St' });
  await app.fill({ 'Shirt quantity': '3', Discount: '2,50' });
  await app.tap('4 Elm St', 'Save order');
  await app.sees('Ana Silva', 'Total $5.00', 'Deliver to 4 Elm St');
  await expectStatus(app, 'Pickup scheduled');
});

test('an edit from a stale copy is refused, and works from the latest', async ({
  laundry,
  phone,
}) => {
  const order = await laundry.manager.create();
  const app = await phone(laundry.staff, pathOf(order));
  await app.tap('Edit', 'More Shirt');
  await laundry.manager.edit(order, { discount: 100 });

  await app.tap('Save order');
  await app.sees('Order changed on another device');
  await app.tap('Drop my changes and reload');
  await expect(app.field('Discount')).toHaveValue('1.00');
  await app.tap('More Shirt', 'Save order');
  await app.sees('Total $21.50');
});
