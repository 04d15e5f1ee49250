import { times } from '../support/outcomes';
import { rowsOf } from '../support/stack';
import { expect, expectStatus, pathOf, test } from './support/fixtures';

/** Taps the control, and then, as a thumb would, whatever has come to lie at the same spot. */
async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const pause = new Promise((resolve) => setTimeout(resolve, 300));
    element.click();
    await pause;
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });
}

test('on Save order, it does not also move the new order', async ({ laundry, phone }) => {
  const app = await phone(laundry.staff, `/orders/new?customerId=${laundry.customer.id}`);
  await app.tap('Add Shirt');
  await doubleTap(app.button('Save order'));

  await app.tap('Mark in process');
  await expectStatus(app, 'In process');
});

test('on Done, it does not also finish the next task', async ({ laundry, phone }) => {
  const { manager, staff, business } = laundry;
  await Promise.all(times(3, async () => manager.assign(await manager.create(), staff)));
  const app = await phone(staff);
  await doubleTap(app.button('Done').first());

  // Changes are sent in order, so once this one is in, any before it are too.
  await app.tap('Start');
  const statuses = async () => (await rowsOf(business)).tasks.map(({ status }) => status).sort();
  await expect.poll(statuses).toEqual(['done', 'in_progress', 'open']);
});

test("on a line's bin, it does not also remove the next line", async ({ laundry, phone }) => {
  const items = times(8, () => ({ service_id: laundry.shirt.id, quantity: 1 }));
  const order = await laundry.manager.create({ items });
  const app = await phone(laundry.manager, `${pathOf(order)}/edit`);
  await doubleTap(app.button('Remove Shirt').first());

  await app.tap('Save order');
  await expect.poll(() => laundry.manager.read(order)).toMatchObject({ total: 7 * 250 });
});
