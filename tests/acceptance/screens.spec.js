import { AxeBuilder } from '@axe-core/playwright';
import { backdate } from '../support/laundry';
import { times } from '../support/outcomes';
import { expect, pathOf, test } from './support/fixtures';
import { giveStaffAPickup } from './support/tasks';

async function expectAccessible({ page }) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(serious, page.url()).toEqual([]);
}

// Each is an address, what shows once it has loaded, and any buttons that open something on top.
const SCREENS = {
  owner: ({ staff }) => [
    ['/', 'Live', 'Enlarge chart'],
    ['/staff', 'Sam Staff'],
    ['/staff/invite', 'Invite someone', 'Send invite'],
    [`/staff/${staff.id}`, 'Deactivate', 'Delete'],
    ['/more', 'Require task photos'],
    ['/branches', 'Branch B'],
    ['/branches/form', 'Opening hours'],
    ['/prices', 'Shirt'],
    ['/prices/form', 'Unit'],
  ],
  manager: ({ customer }, order) => [
    ['/orders', 'B1-000001'],
    ['/orders/new', 'Customer', 'Add Shirt', 'Save order'],
    [pathOf(order), 'Timeline', 'History'],
    [`${pathOf(order)}/edit`, 'Pickup address'],
    [`${pathOf(order)}/task`, 'Assignee'],
    ['/customers', 'José García'],
    [`/customers/${customer.id}`, 'B1-000001'],
    [`/customers/form?customerId=${customer.id}`, 'Phone'],
    ['/tasks', 'No tasks for you'],
  ],
  staff: (_, order) => [
    ['/', 'Today', 'Done'],
    [pathOf(order), 'Timeline', 'Add note'],
    ['/activity', 'B1-000001'],
    ['/changes', 'Nothing is waiting'],
    ['/profile', 'Name'],
    ['/password', 'Current password'],
    ['/notifications', 'New task alerts'],
  ],
};

for (const [role, screensOf] of Object.entries(SCREENS)) {
  test(`each screen opens by its address and passes axe, as ${role}`, async ({
    laundry,
    phone,
  }) => {
    test.slow();
    const order = await laundry.staff.addPhoto(await giveStaffAPickup(laundry));
    await backdate(await laundry.staff.pay(order), 50);
    const app = await phone(laundry[role]);
    await app.sees('More');

    for (const [path, text, ...buttons] of screensOf(laundry, order)) {
      await app.page.goto(path);
      await app.sees(text);
      await expectAccessible(app);
      await app.tap(...buttons);
      if (buttons.length > 0) await expectAccessible(app);
    }
  });
}

test('the screens before sign-in pass axe', async ({ phone }) => {
  const app = await phone();
  await app.fill({ Email: 'someone@example.test' });
  for (const button of ['Sign in', 'Forgot password?', 'I already have a code']) {
    await app.tap(button);
    await expectAccessible(app);
  }
});

test("a list pages, and reload and the browser's Back keep their place", async ({
  laundry,
  phone,
}) => {
  await Promise.all(times(45, () => laundry.owner.create()));
  const app = await phone(laundry.owner);
  await app.openTab('Orders');
  await app.choose('Received');
  await app.choose('Branch A');

  const { number } = (await laundry.owner.list()).at(-1);
  const lastRow = app.button(new RegExp(number));
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(lastRow).toBeInViewport({ timeout: 200 });
  }).toPass();

  // The tap lands while the list is still moving.
  await lastRow.evaluate((row) => {
    document.addEventListener('scroll', () => row.click(), { capture: true, once: true });
  });
  await app.page.mouse.wheel(0, -10);
  await app.sees('Timeline');
  await app.page.goBack();
  await expect(lastRow).toBeInViewport();

  await app.page.reload();
  await expect(app.page.getByRole('radio', { checked: true })).toHaveText(['Received', 'Branch A']);
});

test('an address that is mistyped or not for the role opens Home', async ({ laundry, phone }) => {
  for (const path of ['/prices', '/orders/B1-000001']) {
    await (await phone(laundry.staff, path)).sees('No tasks for you');
  }
});
