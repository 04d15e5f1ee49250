import { randomUUID } from 'node:crypto';
import { giveLogin, loadBusinesses } from '../../dev/sampleData/load.mjs';
import { zoneWhereHourIs } from '../../dev/sampleData/zones.mjs';
import { dashboardAt } from '../support/dashboardAt';
import { eventually } from '../support/outcomes';
import { createPerson } from '../support/person';
import { SEED } from '../support/property';
import { recount } from '../support/recount';
import { project, rowsOf } from '../support/stack';

const DAYS = { today: 1, '7d': 7, '30d': 30 };
const TEAM = [
  { name: 'Owner', role: 'owner', branches: [] },
  { name: 'Manager', role: 'manager', branches: [0, 1] },
  { name: 'Ann', role: 'staff', branches: [0] },
  { name: 'Ben', role: 'staff', branches: [1, 2] },
  { name: 'Gone', role: 'staff', branches: [0, 2], active: false },
];

async function loadRandom({ seed, now, ...plan }) {
  const usual = { name: 'Recount', branchCount: 3, customerCount: 30, team: TEAM };
  const plans = [{ ...usual, orderCount: 700, days: 65, isAlwaysOpen: true, ...plan }];
  const [{ business, branches, users }] = await loadBusinesses(project, plans, { seed, now });
  const branchIds = branches.map(({ id }) => id);
  return { rows: await rowsOf(business), branchIds, owner: users[0], manager: users[1] };
}

const near = (value) => (value === null ? null : expect.closeTo(value, 3));
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

const COUNTS = ['done_today', 'overdue', 'due', 'on_time'];
const busyStaff = (staff) =>
  Object.fromEntries(
    staff
      .map((person) => [person.user_id, COUNTS.map((key) => person[key])])
      .filter(([, counts]) => counts.some(Boolean)),
  );

function expectAgreement(dashboard, { figures, statusHours, bars, topServices, staff }) {
  const values = (list) => list.map(({ value }) => value);
  const shown = mapValues(dashboard.figures, ({ value, before = null, oldest_at }, key) => [
    value,
    before,
    figures[key].oldest && (oldest_at ? Date.parse(oldest_at) : Infinity),
  ]);

  expect(shown).toEqual(
    mapValues(figures, ({ value, before = null, oldest }) => [near(value), near(before), oldest]),
  );
  expect(dashboard.status_hours).toEqual(mapValues(statusHours, near));
  expect(values(dashboard.revenue_bars)).toEqual(values(bars));
  expect(values(dashboard.top_services)).toEqual(values(topServices));
  expect(busyStaff(dashboard.staff)).toEqual(busyStaff(staff));
}

describe.each(
  [
    ['far east', 'Pacific/Kiritimati', '2026-06-14T10:40Z'],
    ['far west', 'Pacific/Pago_Pago', '2026-06-15T09:10Z'],
    ['on a half hour', 'Asia/Kolkata', '2026-01-01T18:10Z'],
    ['on the day that clocks go forward', 'Europe/London', '2026-03-29T15:20Z'],
    ['on the day that clocks go back to midnight', 'America/Havana', '2026-11-01T21:00Z'],
    ['the day after a day with no midnight', 'America/Santiago', '2026-09-07T18:00Z'],
    ['with over 1,000 orders a day', 'UTC', '2026-05-06T22:00Z', { orderCount: 3600, days: 3 }],
  ].map(([name, timezone, now, size], index) => [
    name,
    { timezone, now: Date.parse(now), seed: SEED + index, ...size },
  ]),
)('a business %s', (_, plan) => {
  let loaded;
  beforeAll(async () => {
    loaded = await loadRandom(plan);
  });

  test.each(Object.keys(DAYS))('agrees with a recount for %s', async (period) => {
    const { rows, owner, manager, branchIds: all } = loaded;
    const count = (branchIds) => recount(rows, { branchIds, days: DAYS[period], now: plan.now });
    const byBranch = Object.fromEntries(all.map((id) => [id, count([id])]));

    for (const user of [owner, manager]) {
      const own = user === owner ? all : user.branch_ids;
      const whole = await dashboardAt(user, plan.now, { period });
      expectAgreement(whole, count(own));
      expect(whole.branches).toHaveLength(own.length);

      for (const { branch_id: branchId, ...row } of whole.branches) {
        const { figures, statusHours } = byBranch[branchId];
        expectAgreement(
          await dashboardAt(user, plan.now, { period, branchId }),
          byBranch[branchId],
        );
        expect(row).toMatchObject({
          open: Object.keys(statusHours).reduce((sum, status) => sum + figures[status].value, 0),
          overdue: figures.overdue.value,
          revenue: figures.revenue_period.value,
          turnaround_hours: near(figures.turnaround_hours.value),
        });
      }
    }
  });
});

describe('through the API', () => {
  const people = {};
  let loaded;
  beforeAll(async () => {
    loaded = await loadRandom({ timezone: zoneWhereHourIs(16), seed: SEED, days: 32 });
    for (const role of ['owner', 'manager']) {
      people[role] = createPerson(await giveLogin(project, loaded[role], randomUUID()));
    }
  });

  async function followEveryFilter(role, period, branchId) {
    const own = role === 'owner' ? loaded.branchIds : loaded.manager.branch_ids;
    const scope = { branchIds: branchId ? [branchId] : own, days: DAYS[period], now: Date.now() };
    const { figures, bars, topServices, staff } = recount(loaded.rows, scope);
    const dashboard = await people[role].dashboard({ period, branch_id: branchId });
    const workOf = (row) => staff.find(({ user_id }) => user_id === row.user_id).unfinished;

    for (const [{ filter }, { orderIds }] of [
      ...Object.entries(dashboard.figures).map(([key, shown]) => [shown, figures[key]]),
      ...dashboard.revenue_bars.map((shown, index) => [shown, bars[index]]),
      ...dashboard.top_services.map((shown, index) => [shown, topServices[index]]),
      ...dashboard.staff.map((shown) => [shown, workOf(shown)]),
    ]) {
      const list = async (latest_first) =>
        (await people[role].list({ ...filter, latest_first })).map(({ id }) => id);
      const listed = await list(false);
      expect([filter, listed.toSorted()]).toEqual([filter, [...new Set(orderIds)].sort()]);
      expect([filter, await list(true)]).toEqual([filter, listed.toReversed()]);
    }
  }

  test.each([
    ['owner', 'today', undefined],
    ['manager', '7d', undefined],
    ['owner', '7d', 2],
    ['owner', '30d', undefined],
  ])("every figure's filter lists its orders once each, as %s for %s", (role, period, branch) =>
    // A second try, because an order may turn overdue between the recount and its list.
    eventually(() => followEveryFilter(role, period, loaded.branchIds[branch]), 1),
  );

  test('branch counts and amounts add up to All', async () => {
    const now = Date.now();
    const [all, ...branches] = await Promise.all(
      [null, ...loaded.branchIds].map((branchId) => dashboardAt(people.owner, now, { branchId })),
    );
    const { turnaround_hours, ready_on_time, ...sums } = all.figures;
    const addUp = (_, key) => branches.reduce((sum, { figures }) => sum + figures[key].value, 0);
    expect(mapValues(sums, addUp)).toEqual(mapValues(sums, ({ value }) => value));
  });
});
