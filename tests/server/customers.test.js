import { openLaundry } from '../support/laundry';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';
import { pickupDetails } from '../support/person';
import { rowsOf, sql } from '../support/stack';

let laundry, manager, owner, customer;
beforeEach(async () => {
  laundry = await openLaundry();
  ({ manager, owner, customer } = laundry);
});

const remove = (person, { id } = customer) => person.invoke('delete-customer', { customer_id: id });
const inBranchB = () => ({ branch_id: laundry.branchB.id });

test('a customer belongs to the branches that served them, each seeing its own orders', async () => {
  const managerB = await laundry.hire('Bea', 'manager', [laundry.branchB]);
  const seenBy = (person) => person.rpc('get_customer', { p_customer_id: customer.id });
  await manager.create();
  expect(await outcomeOf(seenBy(managerB))).toBe('PT404');

  await owner.create(inBranchB());
  expect(await seenBy(managerB)).toMatchObject({ order_count: 1, booked: 2000 });
  expect(await managerB.list({ customer_id: customer.id })).toMatchObject([inBranchB()]);
  expect(await seenBy(owner)).toMatchObject({ order_count: 2, unpaid: 4000 });
});

test('an archived customer leaves the picker until restored', async () => {
  await manager.saveCustomer({ id: customer.id, archived: true });
  expect(await manager.list({}, 'list_customers')).toEqual([]);
  expect(await manager.list({ archived: true }, 'list_customers')).toHaveLength(1);
  await expect(manager.create()).rejects.toThrow('archived');

  await manager.saveCustomer({ id: customer.id, archived: false });
  expect(await outcomeOf(manager.create())).toBe('ok');
});

test('bad details are refused at their field', async () => {
  const bad = { name: 'x'.repeat(81), phone: '555', email: 'a@b', addresses: ['x'.repeat(301)] };
  for (const [field, value] of Object.entries(bad)) {
    const saving = manager.saveCustomer({ id: customer.id, [field]: value });
    await expect(saving).rejects.toMatchObject({ code: 'PT422', hint: field });
  }
});

test('an open order in any branch blocks deletion, and then only an owner may delete', async () => {
  const order = await owner.create(inBranchB());
  await expect(remove(manager)).rejects.toThrow(/open order.*archive/);

  await owner.advance(order, 'delivered');
  expect(await outcomeOf(remove(manager))).toBe('PT403');
  expect(await outcomeOf(remove(owner))).toBe('ok');
});

test("deletion erases the customer's details and photos, and keeps the totals", async () => {
  const secret = 'Zanzibar';
  const details = { name: secret, email: `${secret}@example.test`, addresses: [secret] };
  await manager.saveCustomer({ id: customer.id, notes: secret, ...details });

  const texts = { pickup_address: secret, delivery_address: secret, notes: secret };
  const order = await manager.create({ ...pickupDetails(), ...texts });
  await manager.addPhoto(order, await manager.assign(order, manager));
  await manager.note(order, secret);
  await manager.move(order, 'cancelled', { p_reason: secret });
  await manager.addPhoto(await manager.pay(await manager.createAt('delivered')));

  const files = () =>
    sql('select name from storage.objects where name like $1', `${order.business_id}/%`);
  expect(await files()).toHaveLength(2);
  await remove(manager);

  const rows = await rowsOf(laundry.business);
  expect(JSON.stringify(rows)).not.toMatch(/zanzibar|2025550142/i);
  expect([rows.photos, await files()]).toEqual([[], []]);
  expect(await manager.list()).toMatchObject(times(2, () => ({ customer: null, total: 2000 })));
  expect((await manager.dashboard()).figures.revenue_today.value).toBe(2000);
});

test('an order taken while its customer is deleted never loses its customer', async () => {
  const race = async () => {
    const ada = await laundry.addCustomer('Ada', '+12025550100');
    return outcomesOf([remove(owner, ada), manager.create({ customer_id: ada.id })]);
  };
  for (const outcomes of await Promise.all(times(15, race))) {
    expect(outcomes).toEqual([expect.stringMatching(/PT404|PT422/), 'ok']);
  }
});
