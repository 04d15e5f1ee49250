import { giveLogin, loadBusinesses, openLocalProject, removeBusinesses } from './load.mjs';
import { zoneWhereHourIs } from './zones.mjs';

export const DEMO_PASSWORD = 'fresh-linen-42';
export const demoEmail = (name) => `${name}@hamperline.test`;

const BUSY = {
  name: 'Bright Fold Laundry',
  branchCount: 3,
  customerCount: 420,
  orderCount: 2700,
  days: 60,
  team: [
    { name: 'Olivia Hart', role: 'owner', branches: [], email: demoEmail('owner') },
    { name: 'Marcus Lee', role: 'manager', branches: [0, 1], email: demoEmail('manager') },
    { name: 'Nadia Karim', role: 'manager', branches: [2] },
    { name: 'Dev Patel', role: 'staff', branches: [0], email: demoEmail('staff') },
    { name: 'Lena Ortiz', role: 'staff', branches: [0] },
    { name: 'Sam Okafor', role: 'staff', branches: [0, 1] },
    { name: 'Mei Tanaka', role: 'staff', branches: [1] },
    { name: 'Jonas Berg', role: 'staff', branches: [2] },
    { name: 'Rosa Muñoz', role: 'staff', branches: [2] },
    { name: 'Tom Becker', role: 'staff', branches: [1, 2], active: false },
  ],
};

const EMPTY = {
  name: 'New Leaf Laundry',
  branchCount: 0,
  customerCount: 0,
  orderCount: 0,
  team: [{ name: 'Ellis Quinn', role: 'owner', branches: [], email: demoEmail('new-owner') }],
};

const LOGINS = [BUSY, EMPTY].flatMap(({ name, team }) =>
  team.filter((person) => person.email).map((person) => ({ ...person, business: name })),
);

export function describeLogins() {
  const lines = LOGINS.map(({ email, role, business }) => {
    const note = business === EMPTY.name ? ' (empty)' : '';
    return `  ${email.padEnd(28)}${role.padEnd(9)}${business}${note}`;
  });
  return [...lines, `  Password for all: ${DEMO_PASSWORD}`].join('\n');
}

export async function loadDemo(stack, { reset }) {
  const project = openLocalProject(stack);
  const emails = LOGINS.map(({ email }) => email);
  const { rows: loaded } = await project.db.query(
    `select u.business_id, a.id is not null as has_login
     from public.users u left join auth.users a on a.id = u.auth_subject
     where u.email = any ($1)`,
    [emails],
  );

  // Logins are made last, so they also show that an earlier load finished.
  if (reset || loaded.filter((user) => user.has_login).length < emails.length) {
    console.log('Loading the demo businesses…');
    await removeBusinesses(
      project,
      loaded.map((user) => user.business_id),
    );

    // Mid-afternoon, so the dashboard shows a working day whenever the demo is loaded.
    const timezone = zoneWhereHourIs(15);
    const plans = [BUSY, EMPTY].map((plan) => ({ ...plan, timezone }));
    const businesses = await loadBusinesses(project, plans, { seed: 1 });
    await project.db.query('analyze');

    for (const user of businesses.flatMap(({ users }) => users)) {
      if (emails.includes(user.email)) await giveLogin(project, user, DEMO_PASSWORD);
    }
  }
  await project.db.end();
}
