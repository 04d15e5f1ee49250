import { openLaundry } from '../support/laundry';
import { times } from '../support/outcomes';

let laundry, manager, order;
beforeEach(async () => {
  laundry = await openLaundry();
  ({ manager } = laundry);
  order = await manager.create();
});

const poll = (request = {}) => laundry.staff.invoke('live-updates', request);

test("a poll returns only its cursor until something changes in the caller's branches", async () => {
  const { cursor } = await poll();
  await laundry.owner.create({ branch_id: laundry.branchB.id });
  expect(await poll({ cursor })).toEqual({ cursor });

  await manager.move(order, 'in_process');
  expect((await poll({ cursor })).events.map(({ message }) => message)).toEqual([
    'Max Manager marked B1-000001 in process',
    'Max Manager created B1-000001',
  ]);
});

test('a poll on an order brings the changed order in the same reply', async () => {
  const { cursor } = await poll({ order_id: order.id });
  await manager.pay(order);
  expect((await poll({ order_id: order.id, cursor })).order).toMatchObject({ paid: true });
});

test('polling beside concurrent writers ends on the last 50 events, with none missed', async () => {
  let seen = await poll();
  let isWriting = true;
  const catchUp = async () => (seen = { ...seen, ...(await poll({ cursor: seen.cursor })) });

  const writing = Promise.all(times(60, () => manager.create())).finally(() => (isWriting = false));
  while (isWriting) await catchUp();
  await writing;
  await catchUp();

  expect(seen.events).toHaveLength(50);
  expect(seen).toEqual(await poll());
});
