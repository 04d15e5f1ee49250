import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { lineTotal } from '../../src/utils/quantity';
import { openLaundry } from '../support/laundry';
import { ACCEPTED, REFUSED } from '../support/orderCases';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';
import { pickupDetails } from '../support/person';
import { SEED } from '../support/property';
import { rowsOf } from '../support/stack';

let laundry, manager, owner, staff;
beforeAll(async () => {
  laundry = await openLaundry();
  ({ manager, owner, staff } = laundry);
});

const toItem = ([unit, quantity, unit_price]) => ({
  service_id: (unit === 'kg' ? laundry.wash : laundry.shirt).id,
  quantity,
  unit_price,
});
const send = ({ lines, discount, details }) =>
  manager.create({ items: lines.map(toItem), discount, ...details });

describe('creating', () => {
  test.each(ACCEPTED)('the server totals $name', async (order) => {
    expect((await send(order)).total).toBe(order.total);
  });

  test.each(REFUSED)('the server refuses $name', async (order) => {
    await expect(send(order)).rejects.toMatchObject({ code: 'PT422', message: order.problem });
  });

  test('the server and the form agree on random lines', async () => {
    const anyLine = fc.tuple(
      fc.constant('kg'),
      fc.integer({ min: 1, max: 1000 }).map((tenths) => tenths / 10),
      fc.nat({ max: 10_000_000 }),
    );
    const lines = fc.sample(anyLine, { seed: SEED, numRuns: 100 });
    const { items } = await send({ lines });

    expect(items.map((item) => item.line_total)).toEqual(
      lines.map(([, quantity, price]) => lineTotal(quantity, price)),
    );
  });

  test.each([{ due_at: 'soon' }, { type: 'post' }, { items: 'shirts' }, { due_at: 'infinity' }])(
    '%j is refused as input, not as a fault',
    async (details) => {
      expect(await outcomeOf(manager.create(details))).toBe('PT422');
    },
  );

  test('the caller cannot choose the status, number, total or payment', async () => {
    const order = await staff.create({ status: 'delivered', number: 'X', total: 1, paid: true });
    expect(order).toMatchObject({ status: 'received', total: 2000, paid: false });
    expect(order.number).toMatch(/^B1-\d{6}$/);
  });

  test('simultaneous orders get numbers with no gap or repeat, even among refusals', async () => {
    const fresh = await openLaundry();
    await outcomesOf(times(30, (n) => fresh.manager.create(n % 3 === 0 ? { items: [] } : {})));

    const numbers = (await fresh.manager.list()).map((order) => order.number).sort();
    expect(numbers).toEqual(times(20, (n) => `B1-${String(n + 1).padStart(6, '0')}`));
  });

  test('one save sent many times at once makes one order, event and inline customer', async () => {
    const fresh = await openLaundry();
    const details = { customer_id: null, new_customer: { name: 'Ana', phone: '+12025550199' } };
    const change = { p_change_id: randomUUID() };
    const replies = await Promise.all(times(12, () => fresh.staff.create(details, change)));

    const { orders, activity_events, customers } = await rowsOf(fresh.business);
    expect(replies.map(({ id }) => id)).toEqual(times(12, () => orders[0].id));
    expect([orders.length, activity_events.length]).toEqual([1, 1]);
    expect(customers.filter(({ name }) => name === 'Ana')).toHaveLength(1);
  });

  test("an order's addresses are offered next time, once each", async () => {
    const { id } = await laundry.addCustomer('Ada', '+12025550100');
    const details = { ...pickupDetails(), customer_id: id };
    await manager.create(details);
    const { customer } = await manager.create({ ...details, delivery_address: '12 alder  road' });
    expect(customer.addresses).toEqual(['12 Alder Road']);
  });
});

describe('editing', () => {
  const weighed = (kilos) => ({ items: [toItem(['kg', kilos])] });

  test('the event gives the old and new total', async () => {
    const order = await staff.edit(await staff.create(pickupDetails()), weighed(4.5));
    expect(order.total).toBe(1350);
    expect(order.events.at(-1).message).toMatch(/total USD 20.00 to USD 13.50$/);
  });

  test('an edit from a stale copy is refused, and a repeat changes nothing', async () => {
    const order = await manager.create();
    const change = { p_change_id: randomUUID() };
    const edited = await manager.edit(order, weighed(2), change);

    expect(await outcomeOf(manager.edit(order, weighed(3)))).toBe('PT409');
    expect(await manager.edit(order, weighed(2), change)).toEqual(edited);
  });

  test('lines keep the name and price that they were sold at', async () => {
    const suit = await owner.saveService({ name: 'Suit', unit: 'item', price: 1000 });
    const order = await staff.create({ items: [{ service_id: suit.id, quantity: 1 }] });
    await owner.saveService({ id: suit.id, name: 'Two-piece', price: 9000, active: false });

    const twoSuits = { items: [{ service_id: suit.id, quantity: 2 }] };
    const { items } = await staff.edit(order, twoSuits);
    expect(items).toMatchObject([{ name: 'Suit', unit_price: 1000, line_total: 2000 }]);
    expect(await outcomeOf(staff.create(twoSuits))).toBe('PT422');
  });

  test("a paid order's total changes only after its payment is undone", async () => {
    const paid = await manager.pay(await manager.create());
    await expect(manager.edit(paid, weighed(1))).rejects.toThrow(/payment must be undone/);

    const tagged = await manager.edit(paid, { tag_code: 'T1' });
    expect((await manager.edit(await manager.undoPayment(tagged), weighed(1))).total).toBe(300);
  });

  test.each(['delivered', 'cancelled'])('a %s order cannot be edited', async (status) => {
    expect(await outcomeOf(manager.edit(await manager.createAt(status), weighed(1)))).toBe('PT422');
  });

  test('a ready order whose address is edited away goes straight to delivered', async () => {
    const ready = await manager.createAt('ready', { delivery_address: '1 Elm St' });
    const collected = await manager.edit(ready, { delivery_address: null });
    expect((await staff.move(collected, 'delivered')).status).toBe('delivered');
  });

  test('an edit cannot move an order to another status, branch or number', async () => {
    const order = await owner.create();
    const smuggled = { status: 'ready', branch_id: laundry.branchB.id, number: 'X', paid: true };
    const { status, branch_id, number, paid } = order;
    expect(await owner.edit(order, smuggled)).toMatchObject({ status, branch_id, number, paid });
  });
});

test('an inline customer cannot be renamed through an order once they have another', async () => {
  const { staff: clerk } = await openLaundry();
  const ana = { name: 'Ana', phone: '+12025550199' };
  const order = await clerk.create({ new_customer: ana });
  await clerk.create({ customer_id: order.customer_id });

  const renaming = clerk.edit(order, { new_customer: { ...ana, name: 'Bob' } });
  await expect(renaming).rejects.toThrow('can no longer be changed');
  expect((await clerk.read(order)).customer.name).toBe('Ana');
});
