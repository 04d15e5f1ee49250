// Every cell of "Who may do what" in docs/rules.md.
import { newEmail, openLaundry } from '../support/laundry';
import { outcomeOf } from '../support/outcomes';
import { rowsOf } from '../support/stack';

const OWNER = ['owner'];
const MANAGERS = [...OWNER, 'manager'];
const EVERYONE = [...MANAGERS, 'staff'];

let laundry, owner, colleague;
beforeAll(async () => {
  laundry = await openLaundry();
  ({ owner } = laundry);
  colleague = await laundry.hire('Colleague', 'staff');
});

const anOrder = () => owner.create();
const aPaidOrder = async () => owner.pay(await anOrder());
const aCustomer = () => laundry.addCustomer('Ada', '+12025550100');
const aWorker = () => laundry.hire('Worker', 'staff');
const ownTask = async (person) => owner.assign(await anOrder(), person);
const othersTask = () => ownTask(colleague);
const nothing = () => {};

const repriced = () => ({ items: [{ service_id: laundry.shirt.id, quantity: 1, unit_price: 1 }] });
const inline = { customer_id: null, new_customer: { name: 'Ana', phone: '+12025550199' } };
const invite =
  (role, branch = 'branchA') =>
  (person) =>
    person.invoke('invite-user', {
      name: 'New',
      email: newEmail(),
      role,
      branch_ids: [laundry[branch].id],
    });

const CELLS = {
  'see an order': [EVERYONE, anOrder, (me, order) => me.read(order)],
  'move an order forward': [EVERYONE, anOrder, (me, order) => me.move(order, 'in_process')],
  'add a note': [EVERYONE, anOrder, (me, order) => me.note(order, 'Stain')],
  'add a photo': [EVERYONE, anOrder, (me, order) => me.addPhoto(order)],
  'mark paid': [EVERYONE, anOrder, (me, order) => me.pay(order)],
  'create an order and its customer': [EVERYONE, nothing, (me) => me.create(inline)],
  'edit an order': [EVERYONE, anOrder, (me, order) => me.edit(order, { tag_code: 'T1' })],
  'set a price': [MANAGERS, nothing, (me) => me.create(repriced())],
  'change a price': [MANAGERS, anOrder, (me, order) => me.edit(order, repriced())],
  'set a discount': [MANAGERS, nothing, (me) => me.create({ discount: 1 })],
  'change a discount': [MANAGERS, anOrder, (me, order) => me.edit(order, { discount: 1 })],
  'cancel an unpaid order': [EVERYONE, anOrder, (me, order) => me.move(order, 'cancelled')],
  'cancel a paid order': [MANAGERS, aPaidOrder, (me, order) => me.move(order, 'cancelled')],
  'step back': [MANAGERS, () => owner.createAt('ready'), (me, it) => me.move(it, 'in_process')],
  'undo a payment': [MANAGERS, aPaidOrder, (me, order) => me.undoPayment(order)],

  'assign a task': [MANAGERS, anOrder, (me, order) => me.assign(order, me)],
  'reassign a task': [MANAGERS, othersTask, (me, { id }) => me.assign({}, me, { task_id: id })],
  'cancel their own task': [MANAGERS, ownTask, (me, task) => me.step(task, 'cancelled')],
  'start their own task': [EVERYONE, ownTask, (me, task) => me.step(task, 'in_progress')],
  'finish their own task': [EVERYONE, ownTask, (me, task) => me.step(task, 'done')],
  "start another's task": [MANAGERS, othersTask, (me, task) => me.step(task, 'in_progress')],
  "finish another's task": [MANAGERS, othersTask, (me, task) => me.step(task, 'done')],

  'see the dashboard': [MANAGERS, nothing, (me) => me.dashboard()],
  'edit a customer': [MANAGERS, aCustomer, (me, { id }) => me.saveCustomer({ id, name: 'Eve' })],
  'archive a customer': [
    MANAGERS,
    aCustomer,
    (me, it) => me.saveCustomer({ ...it, archived: true }),
  ],
  'delete a customer': [
    MANAGERS,
    aCustomer,
    (me, { id }) => me.invoke('delete-customer', { customer_id: id }),
  ],

  'see the staff list': [MANAGERS, nothing, (me) => me.rpc('list_users')],
  'invite staff': [MANAGERS, nothing, invite('staff')],
  'invite staff to another branch': [OWNER, nothing, invite('staff', 'branchB')],
  'invite a manager': [OWNER, nothing, invite('manager')],
  'invite an owner': [OWNER, nothing, invite('owner')],
  'rename staff': [MANAGERS, aWorker, (me, user) => me.updateUser(user, { name: 'Eve' })],
  'deactivate staff': [MANAGERS, aWorker, (me, user) => me.updateUser(user, { active: false })],
  'delete staff': [MANAGERS, aWorker, (me, { id }) => me.invoke('delete-user', { user_id: id })],
  'raise a role': [OWNER, aWorker, (me, user) => me.updateUser(user, { role: 'manager' })],
  'move staff to another branch': [
    OWNER,
    aWorker,
    (me, user) => me.updateUser(user, { branch_ids: [laundry.branchB.id] }),
  ],
  'take staff away from another branch': [
    OWNER,
    () => laundry.hire('Shared', 'staff', [laundry.branchA, laundry.branchB]),
    (me, user) => me.updateUser(user, { branch_ids: [laundry.branchA.id] }),
  ],
  'demote a manager': [
    OWNER,
    () => laundry.hire('Peer', 'manager'),
    (me, user) => me.updateUser(user, { role: 'staff' }),
  ],
  'change their own role': [
    [],
    nothing,
    (me) => me.updateUser(me, { role: me === owner ? 'manager' : 'owner' }),
  ],
  'deactivate themselves': [[], nothing, (me) => me.updateUser(me, { active: false })],
  'change their own name': [
    EVERYONE,
    nothing,
    (me) => me.rpc('update_profile', { p_user: { name: 'Renamed' } }),
  ],

  'add a branch': [OWNER, nothing, (me) => me.saveBranch({ name: 'North' })],
  'change the price list': [OWNER, nothing, (me) => me.saveService({ ...laundry.wash, price: 1 })],
  'change a business setting': [
    OWNER,
    nothing,
    (me) => me.rpc('set_task_photo_rule', { p_required: me !== owner }),
  ],
};

describe.each(Object.entries(CELLS))('%s', (deed, [roles, prepare, act]) => {
  test.each(EVERYONE.map((role) => [role, roles.includes(role) ? 'ok' : 'PT403']))(
    'as %s gives %s',
    async (role, outcome) => {
      const subject = await prepare(laundry[role]);
      const everything = async () => JSON.stringify(await rowsOf(laundry.business));
      const before = await everything();

      expect(await outcomeOf(act(laundry[role], subject))).toBe(outcome);
      expect((await everything()) !== before).toBe(outcome === 'ok' && !deed.startsWith('see'));
    },
  );
});

test('a profile change cannot carry a role or branches with it', async () => {
  const p_user = { role: 'owner', branch_ids: [laundry.branchB.id] };
  const { user } = await laundry.staff.rpc('update_profile', { p_user });
  expect(user).toMatchObject({ role: 'staff', branch_ids: [laundry.branchA.id] });
});
