// Writes made-up businesses straight into a local database, and takes them out again.
import pg from 'pg';
import { createNodeClient } from '../../scripts/nodeClient.mjs';
import { generateBusiness } from './business.mjs';
import { HOUR } from './journey.mjs';
import { createWhenOpen } from './openingHours.mjs';
import { generateOrder } from './order.mjs';
import { createRandom } from './random.mjs';

const ORDERS_A_BATCH = 2000;
const CHILDREN_FIRST = [
  'activity_events',
  'photos',
  'tasks',
  'order_notes',
  'payments',
  'order_items',
  'orders',
  'customers',
  'services',
  'users',
  'branches',
];

export function openLocalProject(stack) {
  return {
    db: new pg.Pool({ connectionString: stack.DB_URL, allowExitOnIdle: true }),
    service: createNodeClient(stack.API_URL, stack.SECRET_KEY),
  };
}

export async function insertRows(db, table, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]).join(', ');
  await db.query(
    `insert into public.${table} (${columns})
     select ${columns} from json_populate_recordset(null::public.${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

function orderTimes(random, plan, now) {
  const whenOpen = createWhenOpen(plan, now);
  const times = [];
  while (times.length < plan.orderCount) {
    const createdAt = now - random.int(1000, plan.days * 24 * HOUR);
    if (whenOpen(createdAt) === createdAt) times.push({ createdAt, now, whenOpen });
  }
  return times;
}

function shopsOf({ branches, users, customers }) {
  return branches.map((branch) => {
    const isHere = (row) => row.branch_ids.includes(branch.id);
    return {
      branch,
      orderCount: 0,
      crew: users.filter((user) => isHere(user) && user.active),
      staff: users.filter((user) => isHere(user) && user.role === 'staff'),
      customers: customers.filter(isHere),
    };
  });
}

async function loadOrders(db, random, arrivals) {
  for (let start = 0; start < arrivals.length; start += ORDERS_A_BATCH) {
    const batch = arrivals.slice(start, start + ORDERS_A_BATCH).map((arrival) => {
      arrival.shop.orderCount += 1;
      return generateOrder(random, arrival);
    });
    const insert = (table) =>
      insertRows(
        db,
        table,
        batch.flatMap((rows) => rows[table]),
      );
    await insert('orders');
    await Promise.all(['order_items', 'payments', 'tasks', 'activity_events'].map(insert));
  }
}

/**
 * Each plan is {name, timezone, branchCount, customerCount, orderCount, days, team?}. All their
 * orders go in by time, so that businesses lie mixed on disk as they would in a shared project.
 */
export async function loadBusinesses({ db }, plans, { seed, now = Date.now() }) {
  const random = createRandom(seed);
  const businesses = plans.map((plan) => generateBusiness(random, plan));

  await insertRows(
    db,
    'businesses',
    businesses.map(({ business }) => business),
  );
  for (const table of ['branches', 'users', 'services', 'customers']) {
    await insertRows(
      db,
      table,
      businesses.flatMap((rows) => rows[table]),
    );
  }

  const shops = businesses.map(shopsOf);
  const arrivals = plans.flatMap((plan, index) =>
    orderTimes(random, plan, now).map((times) => ({
      shop: random.pick(shops[index]),
      services: businesses[index].services,
      ...times,
    })),
  );
  await loadOrders(
    db,
    random,
    arrivals.sort((a, b) => a.createdAt - b.createdAt),
  );

  for (const { branch, orderCount } of shops.flat()) {
    await db.query(
      'update private.branch_counters set last_order_number = $2 where branch_id = $1',
      [branch.id, orderCount],
    );
  }
  return businesses;
}

export async function giveLogin({ db, service }, user, password) {
  const account = { email: user.email, password, email_confirm: true };
  const { data, error } = await service.auth.admin.createUser(account);
  if (error) throw error;

  const link = 'update public.users set auth_subject = $2, email = $3 where id = $1 returning *';
  return { ...(await db.query(link, [user.id, data.user.id, user.email])).rows[0], password };
}

export async function removeBusinesses({ db, service }, businessIds) {
  const query = async (sql) => (await db.query(sql, [businessIds])).rows;

  const files = await query(
    `select name from storage.objects
     where bucket_id = 'photos' and split_part(name, '/', 1) = any ($1)`,
  );
  for (const { name } of files) await service.storage.from('photos').remove([name]);

  const logins = await query(
    `select a.id from auth.users a
     join public.users u on u.auth_subject = a.id
     where u.business_id = any ($1)`,
  );
  for (const { id } of logins) await service.auth.admin.deleteUser(id);

  for (const table of [...CHILDREN_FIRST.map((name) => `public.${name}`), 'private.changes']) {
    await query(`delete from ${table} where business_id = any ($1)`);
  }
  await query('delete from public.businesses where id = any ($1)');
}
