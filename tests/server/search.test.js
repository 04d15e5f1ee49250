import { insertRows } from '../../dev/sampleData/load.mjs';
import { readPhone } from '../../src/utils/phone';
import { openLaundry } from '../support/laundry';
import { times } from '../support/outcomes';
import { hoursFromNow } from '../support/person';
import { project, sql } from '../support/stack';

let laundry, manager;
beforeAll(async () => {
  laundry = await openLaundry({ country: 'GB' });
  ({ manager } = laundry);
  await sql(
    'update private.branch_counters set last_order_number = 122 where branch_id = $1',
    laundry.branchA.id,
  );
  await manager.createAt('delivered', { tag_code: 'Tg-77 X' });

  for (const [name, phone] of [
    ['Mary Anne O’Neil', '+442079460958'],
    ['100% Cotton, "Ltd"', '+442079460001'],
    ['Under_score \\ Søren', '+442079460002'],
    ['Иван Петров', '+442079460003'],
    ['王小明', '+442079460004'],
  ]) {
    await manager.create({ customer_id: (await laundry.addCustomer(name, phone)).id });
  }
});

const firstWord = (name) => name.split(' ')[0];
const ordersFound = async (search) =>
  (await manager.list({ search })).map(({ customer }) => firstWord(customer.name));
const customersFound = async (search) =>
  (await manager.list({ search }, 'list_customers')).map(({ name }) => firstWord(name));

test.each([
  ['jose', 'José'],
  ['JOSÉ', 'José'],
  ['Jose\u0301', 'José'],
  ['  josé   garcia ', 'José'],
  ['maryanne', 'Mary'],
  ["o'neil", 'Mary'],
  ['j', 'José'],
  ['020 7946 0958', 'Mary'],
  ['+44 (0)20 7946 0958', 'Mary'],
  ['0044 20-7946-0958', 'Mary'],
  ['0958', 'Mary'],
  ['%', '100%'],
  [', "', '100%'],
  ['_', 'Under_score'],
  ['\\', 'Under_score'],
  ['soren', 'Under_score'],
  ['ИВАН', 'Иван'],
  ['小明', '王小明'],
])('%j finds %s among orders and customers', async (search, name) => {
  expect(await ordersFound(search)).toEqual([name]);
  expect(await customersFound(search)).toEqual([name]);
});

test.each([
  ['DE', '6789', '+4915123456789'],
  ['GB', '946 0777', '+442079460777'],
  ['RU', '8 495 123-45-67', '+74951234567'],
])('in %s, %j finds %s, though it also reads as a whole number', async (country, search, phone) => {
  await laundry.addCustomer('Kim', phone);
  const filter = { search, phone: readPhone(search, country).value };
  expect(filter.phone).toBeDefined();
  expect(await manager.list(filter, 'list_customers')).toMatchObject([{ phone }]);
});

test.each(['B1-000123', 'b1 123', '123', '#123', 'tg-77x'])(
  '%j finds the closed order by its number or tag',
  async (search) => {
    expect(await ordersFound(search)).toEqual(['José']);
  },
);

test.each(['nobody', "' or true --", '99999999999999999999'])(
  '%j finds nothing',
  async (search) => {
    expect(await ordersFound(search)).toEqual([]);
  },
);

test('a search stays within the chosen status', async () => {
  expect(await manager.list({ search: '123', status: 'received' })).toEqual([]);
});

test('a search past 80 characters is refused, naming the limit', async () => {
  await expect(ordersFound('x'.repeat(81))).rejects.toThrow('Keep the search to 80 characters.');
});

test('pages hold every order once, by due time, even when many are due together', async () => {
  const { owner } = await openLaundry();
  const dueTimes = times(3, (n) => hoursFromNow(n + 1));
  const created = await Promise.all(times(65, (n) => owner.create({ due_at: dueTimes[n % 3] })));

  const key = ({ due_at, id }) => `${Date.parse(due_at)} ${id}`;
  const soonestFirst = created.map(key).sort();
  expect((await owner.list()).map(key)).toEqual(soonestFirst);
  expect((await owner.list({ search: 'jos', open: true })).map(key)).toEqual(soonestFirst);
  expect((await owner.list({ latest_first: true })).map(key)).toEqual(soonestFirst.reverse());
});

test('a name that hundreds of customers share finds them all, and their orders', async () => {
  const { owner, business } = await openLaundry();
  const smith = (n) => ({ business_id: business.id, name: `Smith ${n}`, phone: '+12025550100' });
  await insertRows(project.db, 'customers', times(400, smith));

  const smiths = await owner.list({ search: 'smith' }, 'list_customers');
  const order = await owner.create({ customer_id: smiths.at(-1).id });
  await owner.create();

  expect(new Set(smiths.map(({ id }) => id)).size).toBe(400);
  expect(await owner.list({ search: 'smith' })).toMatchObject([{ id: order.id }]);
});
