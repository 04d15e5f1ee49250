import { expect, expectStatus, test } from './support/fixtures';

let app, owner;
test.beforeEach(async ({ laundry, phone }) => {
  ({ owner } = laundry);
  await owner.pay(await owner.createAt('ready'));
  await owner.pay(await owner.create({ branch_id: laundry.branchB.id, discount: 500 }));
  app = await phone(owner);
  await expect(app.button(/^Revenue today \$35.00/)).toBeVisible();
});

test('figures and the feed follow changes, and an event opens its order', async () => {
  await app.sees('Live', 'All is on track.');
  await owner.createAt('delivered');
  await expect(app.card('Needs attention').getByRole('button').last()).toHaveText(
    /Delivered, unpaid1/,
  );

  await app.tap(/marked B1-000002 delivered/);
  await expectStatus(app, 'B1-000002Delivered');
});

test('the branch and period are remembered, and a tile keeps to the branch', async () => {
  await app.choose('30 days');
  await app.tap(/^Branch B, Open 1/);
  await app.page.reload();

  await expect(app.page.getByRole('radio', { checked: true })).toHaveText(['Branch B', '30 days']);
  await app.tap(/^Revenue today \$15.00/);
  await app.sees('Revenue today · Branch B');
  await expect(app.button(/^B\d-/)).toHaveText([/B2-000001/]);
});

test('the chart has words, shows a tapped value, and enlarges', async () => {
  const card = app.card('Revenue');
  const chart = app.field(/^Revenue chart: .* \$35.00$/);
  const valueRow = card.getByRole('button', { name: /^\w{3} \d+ \w{3} \$/ });
  await expect(valueRow).toContainText('$35.00');

  await chart.locator('..').click({ position: { x: 60, y: 60 } });
  await expect(valueRow).toContainText('$0.00');

  await app.tap('About Revenue');
  await expect(card).toContainText('Payments taken, less refunds');
  await app.tap('Enlarge chart', /^\w{3} \d+ \w{3} \$35.00/);
  await expect(app.button(/^B\d-/)).toHaveCount(2);
});
