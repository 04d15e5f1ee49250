// Three phones work on the same orders over links that fail in every way, and restart at random.
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../../dev/sampleData/random.mjs';
import * as changes from '../../src/utils/changes';
import { isWaiting } from '../../src/utils/queueRules';
import { isUnfinished } from '../../src/utils/tasks';
import { FAULTS, startPhone } from '../support/headlessPhone';
import { openLaundry } from '../support/laundry';
import { pickupDetails } from '../support/person';
import { SEED } from '../support/property';
import { rowsOf, sql } from '../support/stack';

const CHANGE_COUNT = Number(process.env.HAMPERLINE_FAULT_CHANGES ?? 300);
const CHANGES_AN_ORDER = 12;
const LONGEST_QUEUE = 8;
const [user, network] = [SEED, SEED + 1].map(createRandom);

function chooseChange(order) {
  const { next, back, cancel } = order.moves[order.status];
  const task = order.tasks.find(isUnfinished);
  const choices = [
    ...Array(4).fill(next && changes.moveChange(order, next)),
    back && changes.moveChange(order, back),
    cancel && user.chance(0.1) && changes.moveChange(order, cancel, 'Lost'),
    !order.paid && changes.paymentChange(order, 'cash', '$20.00'),
    task && changes.taskChange(order, task, user.pick(['in_progress', 'done'])),
    changes.noteChange(order, 'Stain'),
    changes.photoChange(order, order.business_id),
  ];
  return user.pick(choices.filter(Boolean));
}

async function startWorker(person, tally) {
  const known = new Map();
  const phone = await startPhone(person, (order) => known.set(order.id, order));
  phone.nextFault = () => {
    const fault = network.chance(0.3) ? network.pick(Object.keys(FAULTS)) : 'none';
    tally[fault] = (tally[fault] ?? 0) + 1;
    return FAULTS[fault];
  };

  return {
    phone,
    async catchUp(allowed) {
      while ((await phone.entries()).filter(isWaiting).length > allowed) await sleep(10);
    },
    async workOn({ id }) {
      if (!known.has(id) || user.chance(0.7)) known.set(id, await person.read({ id }));
      const change = chooseChange(changes.withPending(known.get(id), await phone.entries()));
      await phone.tap(change);
      return change;
    },
  };
}

function expectLegalTimeline(order, events) {
  const path = [
    'pickup_scheduled',
    'received',
    'in_process',
    'ready',
    'out_for_delivery',
    'delivered',
  ];
  const steps = events.filter((event) => event.order_id === order.id && event.status);

  steps.slice(1).forEach((step, index) => {
    const { status, created_at } = steps[index];
    const place = path.indexOf(status);
    const cancel = status !== 'delivered' && 'cancelled';
    expect(place < 0 ? [] : [path[place - 1], path[place + 1], cancel]).toContain(step.status);
    expect(+step.created_at).toBeGreaterThanOrEqual(+created_at);
  });
  expect(order).toMatchObject({ status: steps.at(-1).status, status_version: steps.length - 1 });
}

// A change's id is stored once, so an event from any other transaction would be a second run.
const eventsWithTheirChange = ({ id }) =>
  sql(
    `select e.order_id, e.status, e.created_at, c.id as change_id
     from public.activity_events e
     left join private.changes c on c.business_id = e.business_id and c.xmin = e.xmin
     where e.business_id = $1
     order by e.seq`,
    id,
  );

test(
  `each of ${CHANGE_COUNT} changes is applied exactly once or reported as refused`,
  async () => {
    const { business, owner, manager, staff } = await openLaundry({ require_task_photo: false });
    const tally = { restarts: 0 };
    const workers = [];
    for (const person of [owner, manager, staff]) workers.push(await startWorker(person, tally));

    const orders = [];
    const taps = [];
    while (taps.length < CHANGE_COUNT) {
      if (taps.length % CHANGES_AN_ORDER === 0) {
        orders.push(await manager.create(pickupDetails()));
        await manager.assign(orders.at(-1), staff, { kind: user.pick(['pickup', 'delivery']) });
      }
      taps.push(await user.pick(workers).workOn(user.pick(orders.slice(-6))));
      if (user.chance(0.05)) {
        await user.pick(workers).phone.restart();
        tally.restarts += 1;
      }
      for (const worker of workers) await worker.catchUp(LONGEST_QUEUE);
    }

    const refused = new Set();
    for (const { catchUp, phone } of workers) {
      await catchUp(0);
      for (const { id } of await phone.entries()) refused.add(id);
      phone.kill();
    }

    const claims = await sql('select id from private.changes where business_id = $1', business.id);
    const applied = new Set(claims.map(({ id }) => id));
    const events = await eventsWithTheirChange(business);
    const rows = await rowsOf(business);

    expect(taps.filter(({ id }) => applied.has(id) === refused.has(id))).toEqual([]);
    expect(events.filter((event) => !event.change_id)).toEqual([]);
    for (const { id, kind, status = null, noteIfRefused } of taps) {
      const own = events.filter((event) => event.change_id === id);
      if (kind !== 'task') expect(own).toMatchObject(applied.has(id) ? [{ status }] : []);
      if (noteIfRefused) expect(applied.has(noteIfRefused.id)).toBe(refused.has(id));
    }
    const countOf = (kind) => taps.filter((tap) => tap.kind === kind && applied.has(tap.id)).length;
    expect(rows.photos).toHaveLength(countOf('photo'));
    expect(rows.payments.filter(({ amount }) => amount > 0)).toHaveLength(countOf('payment'));
    for (const order of rows.orders) expectLegalTimeline(order, events);

    expect(refused.size).toBeGreaterThan(0);
    expect(countOf('move')).toBeGreaterThan(CHANGE_COUNT / 20);
    const result = { applied: taps.length - refused.size, refused: refused.size, ...tally };
    process.stdout.write(`Fault test, seed ${SEED}: ${JSON.stringify(result)}\n`);
  },
  CHANGE_COUNT * 1000,
);
