import { randomUUID } from 'node:crypto';
import { registerPhone } from '../support/gateway';
import { openLaundry } from '../support/laundry';
import { eventually, times } from '../support/outcomes';
import { sql } from '../support/stack';

let manager, staff, order, phone;
beforeEach(async () => {
  ({ manager, staff } = await openLaundry({ timezone: 'Asia/Kolkata' }));
  order = await manager.create();
  phone = await registerPhone(staff);
});

/** Sends one more push and waits for it, so that any sent before have had their chance. */
async function titlesBeforeNextPush() {
  await manager.assign(order, staff, { kind: 'iron' });
  return eventually(async () => {
    const titles = (await phone.pushes()).map(({ title }) => title);
    expect(titles).toContain('New iron task for B1-000001');
    return titles.filter((title) => !title.includes('iron'));
  });
}

test("a push holds only the task's kind, order number and local due time", async () => {
  await manager.assign(order, staff, { kind: 'dryclean', due_at: '2090-01-02T09:00Z' });
  await eventually(async () =>
    expect(await phone.pushes()).toEqual([
      {
        tokens: [{ token: phone.token, platform: 'android' }],
        title: 'New dry-clean task for B1-000001',
        body: 'Due Mon 2 Jan, 14:30',
        outcome: 'sent',
      },
    ]),
  );
});

test('a repeated assignment makes one task and one push', async () => {
  const change = { change_id: randomUUID() };
  await Promise.all(times(6, () => manager.assign(order, staff, change)));
  await eventually(async () => expect(await phone.pushes()).not.toEqual([]));

  expect((await manager.read(order)).tasks).toHaveLength(1);
  expect(await titlesBeforeNextPush()).toEqual(['New wash task for B1-000001']);
});

test('reassigning pushes to the new assignee', async () => {
  const task = await manager.assign(order, manager);
  await manager.assign(order, staff, { task_id: task.id });
  await eventually(async () => expect(await phone.pushes()).toHaveLength(1));
});

test.each([
  ['slow', 'waiting'],
  ['refusing', 'refused'],
])('with a %s gateway the assignment returns and is in the feed', async (mode, outcome) => {
  await phone.setGateway(mode);
  await manager.assign(order, staff);

  await eventually(async () => expect(await phone.pushes()).toMatchObject([{ outcome }]));
  const { events } = await staff.invoke('live-updates', {});
  expect(events[0].message).toBe('Max Manager assigned the wash task for B1-000001 to Sam Staff');
});

test('nothing is sent to someone who turned pushes off', async () => {
  await manager.rpc('update_profile', { p_user: { push_enabled: false } });
  const quietPhone = await registerPhone(manager);
  await manager.assign(order, manager);

  await titlesBeforeNextPush();
  expect(await quietPhone.pushes()).toEqual([]);
});

test('a token belongs to the last user who signed in on that phone', async () => {
  const holders = () => sql('select user_id from device_tokens where token = $1', phone.token);
  await registerPhone(manager, phone.token);

  await staff.rpc('unregister_device', { p_token: phone.token });
  expect(await holders()).toEqual([{ user_id: manager.id }]);
  await manager.rpc('unregister_device', { p_token: phone.token });
  expect(await holders()).toEqual([]);
});
