import { openLaundry } from '../support/laundry';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';
import { hoursFromNow, pickupDetails } from '../support/person';

let laundry, manager, owner, staff;
beforeAll(async () => {
  laundry = await openLaundry({ require_task_photo: false });
  ({ manager, owner, staff } = laundry);
});

async function orderWithTask(status, kind, assignee = staff) {
  const order = await manager.createAt(status, pickupDetails());
  return { order, task: await manager.assign(order, assignee, { kind }) };
}

test.each([
  ['pickup', 'in_progress', 'pickup_scheduled', 'pickup_scheduled'],
  ['pickup', 'done', 'pickup_scheduled', 'received'],
  ['pickup', 'done', 'in_process', 'in_process'],
  ['wash', 'done', 'in_process', 'in_process'],
  ['dryclean', 'in_progress', 'received', 'received'],
  ['iron', 'done', 'received', 'received'],
  ['delivery', 'in_progress', 'ready', 'out_for_delivery'],
  ['delivery', 'done', 'out_for_delivery', 'delivered'],
])('a %s task set %s takes an order from %s to %s', async (kind, step, from, to) => {
  const { task } = await orderWithTask(from, kind);
  expect(await staff.step(task, step)).toMatchObject({ status: to, tasks: [{ status: step }] });
});

test('finishing a delivery takes every remaining step, and cancels the other tasks', async () => {
  const { order, task } = await orderWithTask('ready', 'delivery');
  await manager.assign(order, staff, { kind: 'iron', due_at: hoursFromNow(9) });
  const after = await staff.step(task, 'done');

  expect(after.events.slice(-2).map(({ status }) => status)).toEqual(order.path.slice(-2));
  expect(after.tasks.map(({ status }) => status)).toEqual(['done', 'cancelled']);
  expect(after.delivered_at).toBe(after.tasks[0].done_at);
});

test.each(['in_progress', 'done'])('a delivery cannot be set %s too early', async (step) => {
  const { task } = await orderWithTask('in_process', 'delivery');
  await expect(staff.step(task, step)).rejects.toThrow('Order is not ready yet');
});

test("a reassigned task needs its new holder's own photo", async () => {
  const { order, task } = await orderWithTask('pickup_scheduled', 'pickup');
  expect((await staff.addPhoto(order, task)).tasks).toMatchObject([{ lacks_proof: false }]);

  await manager.assign(order, manager, { task_id: task.id, kind: 'pickup' });
  expect(await manager.read(order)).toMatchObject({ photos: [{}], tasks: [{ lacks_proof: true }] });
});

test('Done on a done task succeeds, and on a cancelled one is stale', async () => {
  const finished = await orderWithTask('pickup_scheduled', 'pickup');
  const once = await staff.step(finished.task, 'done');
  expect(await staff.step(finished.task, 'done')).toEqual(once);

  const { order, task } = await orderWithTask('pickup_scheduled', 'pickup');
  await manager.move(order, 'cancelled');
  expect(await outcomeOf(staff.step(task, 'done'))).toBe('PT409');
});

test('by default a pickup needs a photo of its own, and a wash needs none', async () => {
  const strict = await openLaundry();
  const order = await strict.manager.create(pickupDetails());
  const pickup = await strict.manager.assign(order, strict.staff, { kind: 'pickup' });
  await strict.staff.step(await strict.manager.assign(order, strict.staff), 'done');

  await strict.staff.addPhoto(order);
  await expect(strict.staff.step(pickup, 'done')).rejects.toThrow('Add a photo');
  await strict.staff.addPhoto(order, pickup);
  expect((await strict.staff.step(pickup, 'done')).status).toBe('received');
});

test('finishing a task while its order is cancelled leaves one outcome or the other', async () => {
  const race = async () => {
    const { order, task } = await orderWithTask('ready', 'delivery');
    const outcomes = await outcomesOf([staff.step(task, 'done'), manager.move(order, 'cancelled')]);
    const { status, tasks } = await manager.read(order);

    expect(outcomes).toEqual(['PT409', 'ok']);
    expect(['delivered done', 'cancelled cancelled']).toContain(`${status} ${tasks[0].status}`);
  };
  await Promise.all(times(40, race));
});

test('only an active person of the branch can be assigned', async () => {
  const elsewhere = await laundry.hire('Bo', 'staff', [laundry.branchB]);
  const gone = await owner.updateUser(await laundry.hire('Cy', 'staff'), { active: false });
  const stranger = (await openLaundry()).owner;
  const order = await manager.create();

  for (const assignee of [elsewhere, gone, stranger]) {
    await expect(owner.assign(order, assignee)).rejects.toMatchObject({ hint: 'assignee_id' });
  }
  expect((await manager.assign(order, owner)).assignee_id).toBe(owner.id);
});

test.each([
  ['deactivated', () => ({ active: false })],
  ['moved to another branch', () => ({ branch_ids: [laundry.branchB.id] })],
])('the task of someone %s shows as unassigned until it is reassigned', async (_, change) => {
  const leaver = await laundry.hire('Lee', 'staff');
  const { order, task } = await orderWithTask('received', 'wash', leaver);
  const rowAssignee = async () => (await manager.list({ search: order.number }))[0].assignee_name;

  await owner.updateUser(leaver, change());
  expect(await rowAssignee()).toBe('Unassigned');
  expect(await manager.list({ unassigned: true })).toMatchObject([{ id: order.id }]);

  await manager.assign(order, staff, { task_id: task.id });
  expect(await rowAssignee()).toBe(staff.name);
  expect((await manager.read(order)).tasks).toHaveLength(1);
});

test("My Tasks holds the caller's unfinished tasks and no others", async () => {
  const driver = await laundry.hire('Dee', 'staff');
  const { order, task } = await orderWithTask('received', 'wash', driver);
  await driver.step(await manager.assign(order, driver, { kind: 'iron' }), 'done');
  await manager.assign(order, staff);

  const { rows } = await driver.rpc('list_my_tasks');
  expect(rows).toMatchObject([{ id: order.id, tasks: [{ id: task.id }] }]);
});
