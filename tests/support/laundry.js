// A business of a test's own: two branches, two services, a customer and a person in each role.
import { randomUUID } from 'node:crypto';
import { insertRows } from '../../dev/sampleData/load.mjs';
import { zoneWhereHourIs } from '../../dev/sampleData/zones.mjs';
import { createAccount, temporaryPassword } from '../../supabase/functions/_shared/accounts.mjs';
import { createPerson, hoursFromNow } from './person';
import { project, sql } from './stack';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.test`;

async function insert(table, row) {
  const withId = { id: randomUUID(), ...row };
  await insertRows(project.db, table, [withId]);
  return withId;
}

export async function openLaundry(settings) {
  // At noon, "today" holds for the whole run.
  const usual = { name: 'Test Laundry', currency: 'USD', timezone: zoneWhereHourIs(12) };
  const business = await insert('businesses', { ...usual, ...settings });
  const add = (table, row) => insert(table, { business_id: business.id, ...row });

  const branchA = await add('branches', { name: 'Branch A', prefix: 'B1' });
  const branchB = await add('branches', { name: 'Branch B', prefix: 'B2' });
  const shirt = await add('services', { name: 'Shirt', unit: 'item', price: 250 });
  const wash = await add('services', { name: 'Wash & fold', unit: 'kg', price: 300 });

  const addCustomer = (name, phone, branch = branchA) =>
    add('customers', { name, phone, branch_ids: [branch.id] });
  const customer = await addCustomer('José García', '+12025550142');

  const usualOrder = () => ({
    branch_id: branchA.id,
    customer_id: customer.id,
    type: 'walkin',
    due_at: hoursFromNow(48),
    items: [{ service_id: shirt.id, quantity: 8 }],
  });

  async function hire(name, role, branches = [branchA]) {
    const login = { email: newEmail(), password: temporaryPassword() };
    const row = {
      business_id: business.id,
      name,
      role,
      email: login.email,
      branch_ids: branches.map(({ id }) => id),
      must_change_password: false,
    };
    const user = await createAccount(project.service, row, login.password);
    return { ...user, ...createPerson(login, usualOrder) };
  }

  const [owner, manager, staff] = await Promise.all([
    hire('Olive Owner', 'owner', []),
    hire('Max Manager', 'manager'),
    hire('Sam Staff', 'staff'),
  ]);
  const people = { owner, manager, staff, hire };
  return { business, branchA, branchB, shirt, wash, customer, addCustomer, usualOrder, ...people };
}

/** Moves an order, and its status times, this many hours into the past. */
export function backdate(order, hours) {
  return sql(
    `update public.orders
     set created_at = created_at - $2::interval, due_at = due_at - $2::interval,
       status_times = array(select at - $2::interval from unnest(status_times) at)
     where id = $1`,
    order.id,
    `${hours} hours`,
  );
}
