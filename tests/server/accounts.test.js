import { randomUUID } from 'node:crypto';
import { createAccount } from '../../supabase/functions/_shared/accounts.mjs';
import { newEmail, openLaundry } from '../support/laundry';
import { mailedCode } from '../support/mail';
import { runCreateBusiness } from '../support/operator';
import { outcomeOf, outcomesOf, times } from '../support/outcomes';
import { createPerson } from '../support/person';
import { project, sql } from '../support/stack';

let laundry, owner;
beforeAll(async () => {
  laundry = await openLaundry();
  ({ owner } = laundry);
});

const invite = (details) =>
  owner.invoke('invite-user', {
    name: 'Nia',
    email: newEmail(),
    role: 'staff',
    branch_ids: [laundry.branchA.id],
    ...details,
  });
const loginsOf = (email) => sql('select id from auth.users where email = $1', email);

test('an invited user gets in only after really changing the temporary password', async () => {
  const email = newEmail();
  const invited = await invite({ email: ` ${email.toUpperCase()} ` });
  expect(invited).toMatchObject({ mail_sent: true, user: { email, must_change_password: true } });
  expect(await mailedCode(email)).toMatch(/^\d{6}$/);

  const nia = createPerson({ email, password: invited.temporary_password });
  expect(await outcomeOf(nia.rpc('finish_password_change'))).toBe('PT422');
  expect(await outcomeOf(nia.list())).toBe('PT403');

  await (await nia.client()).auth.updateUser({ password: randomUUID() });
  await nia.rpc('finish_password_change');
  expect(await outcomeOf(nia.list())).toBe('ok');
});

test('an email in use elsewhere gets a refusal that names no business', async () => {
  const { staff } = await openLaundry();
  await expect(invite({ email: staff.email })).rejects.toMatchObject({
    message: 'This email is already in use.',
    hint: 'email',
  });
});

test.each([{ name: ' ' }, { role: 'boss' }, { branch_ids: [] }])(
  'an invite with %j is refused and leaves no login',
  async (details) => {
    const email = newEmail();
    expect(await outcomeOf(invite({ email, ...details }))).toBe('PT422');
    expect(await loginsOf(email)).toEqual([]);
  },
);

test('a login is removed again if its users row cannot be added', async () => {
  const user = { business_id: randomUUID(), name: 'Nia', email: newEmail(), role: 'owner' };
  await expect(createAccount(project.service, user, randomUUID())).rejects.toThrow('foreign key');
  expect(await loginsOf(user.email)).toEqual([]);
});

test('a deactivated user loses access on their next request, and regains it', async () => {
  const person = await laundry.hire('Dee', 'staff');
  await person.list();

  await owner.updateUser(person, { active: false });
  expect(await outcomeOf(person.list())).toBe('PT403');
  await owner.updateUser(person, { active: true });
  expect(await outcomeOf(person.list())).toBe('ok');
});

test('only a user with no history can be deleted, which frees their email', async () => {
  const { user } = await invite();
  await owner.invoke('delete-user', { user_id: user.id });
  expect(await outcomeOf(invite({ email: user.email }))).toBe('ok');

  const { staff } = laundry;
  await staff.create();
  await expect(owner.invoke('delete-user', { user_id: staff.id })).rejects.toThrow('has history');
  expect(await outcomeOf(staff.list())).toBe('ok');
});

test('two owners who deactivate each other at once leave one active', async () => {
  const { owner: first, hire, business } = await openLaundry();
  const second = await hire('Second', 'owner');
  await Promise.all([first.client(), second.client()]);

  for (const change of times(10, () => ({ active: false }))) {
    const race = [first.updateUser(second, change), second.updateUser(first, change)];
    expect(await outcomesOf(race)).toEqual(['PT403', 'ok']);

    const revive = 'update users set active = true where business_id = $1 and not active';
    expect(await sql(`${revive} returning id`, business.id)).toHaveLength(1);
  }
});

test("the operator's script leaves no business behind if its owner cannot be made", async () => {
  const name = randomUUID();
  await expect(runCreateBusiness(name, owner.email)).rejects.toThrow('already in use');
  expect(await sql('select id from businesses where name = $1', name)).toEqual([]);
});
