import {
  moveChange,
  noteChange,
  paymentChange,
  photoChange,
  taskChange,
  withPending,
} from '../../src/utils/changes';
import { isWaiting } from '../../src/utils/queueRules';
import { FAULTS, startPhone } from '../support/headlessPhone';
import { openLaundry } from '../support/laundry';
import { eventually, times } from '../support/outcomes';
import { pickupDetails } from '../support/person';

const STALE = 'Order changed on another device';
let manager, staff, phone;

beforeEach(async () => {
  ({ manager, staff } = await openLaundry());
  phone = await startPhone(staff);
  phone.nextFault = () => FAULTS.dropped;
});
afterEach(() => phone.kill());

/** Taps on the order as the screen would show it, with its pending changes. */
const tap = async (order, makeChange, ...args) =>
  phone.tap(makeChange(withPending(order, await phone.entries()), ...args));

/** Lets requests through after these faults, and returns what stays listed as not applied. */
function reconnect(...faults) {
  phone.nextFault = () => faults.shift() ?? FAULTS.none;
  return eventually(async () => {
    const entries = await phone.entries();
    expect(entries.filter(isWaiting)).toEqual([]);
    return entries;
  });
}

async function threeMovedOrders() {
  const orders = await Promise.all(times(3, () => manager.create()));
  for (const order of orders) await tap(order, moveChange, 'in_process');
  return orders;
}

async function pickupFinished() {
  const created = await manager.create(pickupDetails());
  await manager.assign(created, staff, { kind: 'pickup' });
  const order = await staff.read(created);
  await tap(order, photoChange, order.business_id, order.tasks[0].id);
  await tap(order, taskChange, order.tasks[0], 'done');
  return order;
}

const statusesOf = async (order) =>
  (await manager.read(order)).events.flatMap((e) => e.status ?? []);

test('when one of three orders was cancelled elsewhere, the other two still move', async () => {
  const [a, b, c] = await threeMovedOrders();
  await manager.move(a, 'cancelled');

  expect(await reconnect()).toMatchObject([{ orderNumber: a.number, refusal: STALE }]);
  expect(await statusesOf(b)).toEqual(['received', 'in_process']);
  expect(await statusesOf(c)).toEqual(['received', 'in_process']);
});

test('a cancel is a conflict if the order was paid meanwhile, so no refund is made up', async () => {
  const order = await manager.create();
  await tap(order, moveChange, 'cancelled', 'Entered twice');
  await manager.pay(order);

  expect(await reconnect()).toMatchObject([{ status: 'cancelled', refusal: STALE }]);
  expect((await manager.read(order)).payments).toMatchObject([{ amount: order.total }]);
});

test('when the link drops after the first of three, a restart finds two and sends each once', async () => {
  const orders = await threeMovedOrders();
  const faults = [FAULTS.none, FAULTS.replyLost];
  phone.nextFault = () => faults.shift() ?? FAULTS.dropped;
  await eventually(() => expect(faults).toEqual([]));

  await phone.restart();
  expect(await phone.entries()).toMatchObject(orders.slice(1).map(({ id }) => ({ orderId: id })));
  expect(await reconnect()).toEqual([]);
  for (const order of orders) expect(await statusesOf(order)).toEqual(['received', 'in_process']);
});

test.each(Object.keys(FAULTS))(
  "a task's photo is kept and sent after the fault %s",
  async (fault) => {
    const order = await pickupFinished();
    await phone.restart();

    expect(await reconnect(FAULTS[fault], FAULTS[fault])).toEqual([]);
    expect(await manager.read(order)).toMatchObject({
      status: 'received',
      photos: [{ task_id: order.tasks[0].id }],
    });
    expect([...phone.disk.keys()].join()).not.toContain('.jpg');
  },
);

test('several steps taken in a row all apply', async () => {
  const order = await pickupFinished();
  await tap(order, moveChange, 'in_process');
  await tap(order, moveChange, 'ready');

  expect(await reconnect()).toEqual([]);
  expect(await statusesOf(order)).toEqual(order.path.slice(0, 4));
});

test('a move is a conflict if the step before it finds the order further on', async () => {
  const order = await pickupFinished();
  await tap(order, moveChange, 'cancelled', 'Nobody home');
  await manager.advance(order, 'ready');

  expect(await reconnect()).toMatchObject([{ status: 'cancelled', refusal: STALE }]);
  expect(await manager.read(order)).toMatchObject({ status: 'ready', tasks: [{ status: 'done' }] });
});

test("a refusal drops the order's later moves, and lets its notes and photos through", async () => {
  const order = await manager.create();
  await tap(order, moveChange, 'in_process');
  await tap(order, noteChange, 'Button missing');
  await tap(order, moveChange, 'ready');
  await tap(order, photoChange, order.business_id);
  await manager.move(order, 'in_process');

  expect(await reconnect()).toMatchObject([{ status: 'in_process' }, { status: 'ready' }]);
  expect(await manager.read(order)).toMatchObject({
    status: 'in_process',
    later_notes: [{ note: 'Button missing' }],
    photos: [{ task_id: null }],
  });
});

test('cash that could not be recorded leaves a note with the amount and method', async () => {
  const order = await manager.create();
  await tap(order, paymentChange, 'cash', '$20.00');
  await manager.edit(order, { discount: 100 });

  expect(await reconnect()).toMatchObject([{ kind: 'payment', refusal: STALE }]);
  expect(await manager.read(order)).toMatchObject({
    paid: false,
    later_notes: [{ note: expect.stringContaining('$20.00 was taken (cash)') }],
  });
});

test('a queue stored in format 1 is sent, and a damaged entry costs no other', async () => {
  const order = await manager.create();
  const id = crypto.randomUUID();
  const entry = { id, kind: 'note', orderId: order.id, note: 'Kept', queuedAt: 1, position: 1 };
  const key = (name) => `hamperline:queue:${staff.auth_subject}:${name}`;
  phone.disk.set(key('damaged'), '{"format":');
  phone.disk.set(key(id), JSON.stringify({ format: 1, entry }));

  await phone.restart();
  await reconnect();
  expect((await manager.read(order)).later_notes).toMatchObject([{ note: 'Kept' }]);
});
