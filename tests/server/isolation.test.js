// Everyone who must be kept out of Branch A tries every table, function and file.
import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { registerPhone } from '../support/gateway';
import { newEmail, openLaundry } from '../support/laundry';
import { outcomeOf } from '../support/outcomes';
import { createPerson, hoursFromNow, PHOTO_BYTES } from '../support/person';
import { rowsOf, sql } from '../support/stack';

const JPEG = { contentType: 'image/jpeg' };
let laundry, order, before, secrets;

beforeAll(async () => {
  laundry = await openLaundry();
  const { business, branchA, customer, manager, staff } = laundry;
  order = await manager.pay(await manager.create());
  await manager.assign(order, staff);
  await staff.note(order, 'Torn pocket');
  order = await staff.addPhoto(order);

  const { token } = await registerPhone(staff);
  secrets = [branchA.id, order.id, customer.id, manager.id, staff.id, token];
  before = await rowsOf(business);
});

/** Calls that name something of Branch A's. Each must be refused. */
function aimedCalls() {
  const { branchA, customer, shirt, staff, usualOrder } = laundry;
  const onOrder = (args) => ({ p_change_id: randomUUID(), p_order_id: order.id, ...args });
  const task = { order_id: order.id, kind: 'iron', assignee_id: staff.id, due_at: hoursFromNow(1) };
  const invite = { name: 'Eve', email: newEmail(), role: 'staff', branch_ids: [branchA.id] };
  const renamed = { name: 'Eve' };

  return {
    rpc: {
      get_order: { p_order_id: order.id },
      list_orders: { p_filter: { branch_id: branchA.id } },
      create_order: { p_change_id: randomUUID(), p_order: usualOrder() },
      edit_order: onOrder({ p_edit_version: 0, p_order: usualOrder() }),
      move_order: onOrder({ p_status_version: 0, p_status: 'in_process' }),
      mark_order_paid: onOrder({ p_total: order.total, p_method: 'cash' }),
      undo_payment: onOrder({ p_payment_id: order.payments[0].id }),
      add_order_note: onOrder({ p_note: 'Eve' }),
      attach_photo: onOrder({ p_file_ref: order.photos[0].file_ref }),
      assign_task: { p_change_id: randomUUID(), p_task: task },
      move_task: { p_change_id: randomUUID(), p_task_id: order.tasks[0].id, p_status: 'done' },
      get_customer: { p_customer_id: customer.id },
      save_customer: { p_customer_id: customer.id, p_customer: renamed },
      delete_customer: { p_customer_id: customer.id },
      prepare_invite: { p_user: invite },
      update_user: { p_user_id: staff.id, p_user: renamed },
      prepare_user_deletion: { p_user_id: staff.id },
      save_branch: { p_branch_id: branchA.id, p_branch: renamed },
      save_service: { p_service_id: shirt.id, p_service: renamed },
      poll_changes: { p_branch_id: branchA.id },
      get_dashboard: { p_branch_id: branchA.id },
    },
    invoke: {
      'assign-task': { change_id: randomUUID(), ...task },
      dashboard: { branch_id: branchA.id },
      'delete-customer': { customer_id: customer.id },
      'delete-user': { user_id: staff.id },
      'invite-user': invite,
      'live-updates': { order_id: order.id },
      'update-user': { user_id: staff.id, active: false },
    },
  };
}

/** Calls about the caller's own business. None may show anything of Branch A's. */
const unaimedCalls = () => [
  ['get_profile'],
  ['update_profile', { p_user: {} }],
  ['finish_password_change'],
  ['register_device', { p_token: randomUUID(), p_platform: 'ios' }],
  ['unregister_device', { p_token: secrets.at(-1) }],
  ['set_task_photo_rule', { p_required: false }],
  ['list_users'],
  ['list_my_tasks'],
  ['list_customers', { p_filter: { search: 'jose' } }],
  ['list_orders', { p_filter: {} }],
  ['list_orders', { p_filter: { search: order.number } }],
  ['list_orders', { p_filter: { customer_id: order.customer_id } }],
  ['list_orders', { p_filter: { assignee_id: laundry.staff.id } }],
  ['get_dashboard'],
  ['poll_changes'],
];

test('these calls cover every database function and Edge Function', async () => {
  const { rpc, invoke } = aimedCalls();
  const inDatabase = await sql(
    `select proname from pg_proc
     where pronamespace = 'public'::regnamespace
       and has_function_privilege('authenticated', oid, 'execute')`,
  );
  expect(new Set([...Object.keys(rpc), ...unaimedCalls().map(([name]) => name)])).toEqual(
    new Set(inDatabase.map(({ proname }) => proname)),
  );
  expect(Object.keys(invoke)).toEqual(
    readdirSync('supabase/functions').filter((name) => /^[a-z]/.test(name)),
  );
});

async function ownerAfter(statement) {
  const person = await laundry.hire('Former', 'owner', []);
  await person.client();
  await sql(`${statement} where id = $1`, person.id);
  return person;
}

const NOT_THEIRS = ['PT403', 'PT404'];

describe.each([
  ['the owner of another business', NOT_THEIRS, async () => (await openLaundry()).owner],
  [
    'a manager of another branch',
    NOT_THEIRS,
    () => laundry.hire('B', 'manager', [laundry.branchB]),
  ],
  ['an account with no users row', ['PT403'], () => ownerAfter('delete from users')],
  ['a deactivated owner', ['PT403'], () => ownerAfter('update users set active = false')],
  [
    'an owner who must still change their password',
    ['PT403'],
    () => ownerAfter('update users set must_change_password = true'),
  ],
  ['someone with no account', ['42501', 401], () => createPerson()],
])('%s', (who, refusals, makeOutsider) => {
  let outsider;
  beforeAll(async () => {
    outsider = await makeOutsider();
    before = await rowsOf(laundry.business);
  });
  afterEach(async () => expect(await rowsOf(laundry.business)).toEqual(before));

  function secretsIn(reply) {
    const shared = who.endsWith('another branch') ? [] : [laundry.shirt.id, laundry.owner.id];
    return [...secrets, ...shared].filter((id) => JSON.stringify(reply).includes(id));
  }

  test('reads nothing from any table, and writes to none', async () => {
    const client = await outsider.client();
    const tables = Object.entries({ ...before, device_tokens: [{ token: secrets.at(-1) }] });

    for (const [table, [row]] of tables) {
      const [key] = Object.entries(row);
      const replies = await Promise.all([
        client.from(table).insert({ ...row, [key[0]]: randomUUID() }),
        client
          .from(table)
          .update(Object.fromEntries([key]))
          .eq(...key),
        client
          .from(table)
          .delete()
          .eq(...key),
      ]);
      expect([table, replies.filter(({ error }) => !error)]).toEqual([table, []]);
      expect([table, secretsIn((await client.from(table).select()).data)]).toEqual([table, []]);
    }
  });

  test('is refused by every function', async () => {
    for (const [kind, calls] of Object.entries(aimedCalls())) {
      for (const [name, args] of Object.entries(calls)) {
        const outcome = await outcomeOf(outsider[kind](name, args));
        expect(refusals.map((code) => [name, code])).toContainEqual([name, outcome]);
      }
    }
  });

  test('finds nothing in any list', async () => {
    for (const [name, args] of unaimedCalls()) {
      const reply = await outsider.rpc(name, args).catch((error) => error.message);
      expect([name, secretsIn(reply)]).toEqual([name, []]);
    }
  });

  test('cannot read, sign, list, overwrite, add or remove a photo', async () => {
    const photos = await outsider.photos();
    const { file_ref: path } = order.photos[0];
    const folder = `${order.business_id}/${order.id}`;
    const otherBytes = Uint8Array.of(1, 2, 3);

    const replies = await Promise.all([
      photos.download(path),
      photos.createSignedUrl(path, 60),
      photos.list(folder),
      photos.list(order.business_id),
      photos.upload(path, otherBytes, { ...JPEG, upsert: true }),
      photos.upload(`${folder}/${randomUUID()}.jpg`, otherBytes, JPEG),
      photos.remove([path]),
    ]);
    expect(replies.flatMap(({ data }) => data ?? [])).toEqual([]);
    expect((await fetch(photos.getPublicUrl(path).data.publicUrl)).ok).toBe(false);

    const { data: kept } = await (await laundry.staff.photos()).download(path);
    expect([...new Uint8Array(await kept.arrayBuffer())]).toEqual([...PHOTO_BYTES]);
  });
});

test("another business cannot put this one's photo, customer or service on its own order", async () => {
  const { owner } = await openLaundry();
  const own = await owner.create();
  const items = [{ service_id: laundry.shirt.id, quantity: 1 }];

  expect(await outcomeOf(owner.attach(own, order.photos[0].file_ref))).toBe('PT422');
  expect(await outcomeOf(owner.create({ customer_id: order.customer_id }))).toBe('PT404');
  expect(await outcomeOf(owner.edit(own, { customer_id: order.customer_id }))).toBe('PT404');
  expect(await outcomeOf(owner.create({ items }))).toBe('PT422');
});

test('not even its taker can overwrite a photo, and only JPEGs go in', async () => {
  const photos = await laundry.staff.photos();
  const newPath = `${order.business_id}/${order.id}/${randomUUID()}.jpg`;
  const replies = [
    await photos.upload(order.photos[0].file_ref, PHOTO_BYTES, { ...JPEG, upsert: true }),
    await photos.upload(newPath, '<script>', { contentType: 'text/html' }),
  ];
  expect(replies.map(({ data }) => data)).toEqual([null, null]);
});
