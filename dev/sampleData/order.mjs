// One made-up order as it stands at `now`, with the rows that hang on it.
import { randomUUID } from 'node:crypto';
import { CANCEL_REASONS, ORDER_NOTES, PRICE_LIST } from './catalogue.mjs';
import { HOUR, planJourney } from './journey.mjs';

const toTime = (ms) => (ms === undefined ? null : new Date(ms));

function generateItems(random, services) {
  const offered = random.chance(0.5) ? services.slice(0, 3) : services;
  return random.some(offered, 1, 3).map((service, index) => {
    const { most } = PRICE_LIST.find(({ name }) => name === service.name);
    const tenths = service.unit === 'kg' ? random.int(15, most * 10) : random.int(1, most) * 10;
    return {
      service_id: service.id,
      position: index + 1,
      name: service.name,
      unit: service.unit,
      quantity: tenths / 10,
      unit_price: service.price,
      line_total: Math.round((tenths * service.price) / 10),
    };
  });
}

function generatePayments(random, { order, journey, now }) {
  const paidAt = random.chance(0.4) ? journey[0].at + 1 : journey.at(-1).at - 1;
  const isRecent = now - paidAt < 10 * 24 * HOUR;
  if (paidAt > now || random.chance(isRecent ? 0.012 : 0.0005)) return [];

  const method = random.chance(0.04) ? 'other' : random.pick(['card', 'card', 'cash']);
  const payment = { amount: order.total, method, created_at: toTime(paidAt) };
  const refund = { ...payment, amount: -order.total, created_at: order.cancelled_at };
  return order.cancelled_at ? [payment, refund] : [payment];
}

function generateTasks(random, { order, journey, now, staff, hoursOn }) {
  const reached = (status) => journey.find((step) => step.status === status)?.at;
  const plans = [
    order.pickup_address && ['pickup', +order.pickup_window_end, reached('received')],
    random.chance(0.7) && [
      random.pick(['wash', 'dryclean', 'iron']),
      hoursOn(order.pickup_address ? 32 : 25),
      reached('ready'),
    ],
    order.delivery_address && ['delivery', +order.due_at, reached('delivered')],
  ];

  return plans.filter(Boolean).map(([kind, dueAt, doneAt]) => {
    const isDone = doneAt <= now;
    const unfinishedStatus = order.cancelled_at ? 'cancelled' : 'open';
    const hands = random.chance(0.1) ? staff : staff.filter((person) => person.active);
    return {
      kind,
      assignee_id: random.pick(hands).id,
      status: isDone ? 'done' : unfinishedStatus,
      due_at: toTime(dueAt),
      assigned_at: order.created_at,
      done_at: isDone ? toTime(doneAt) : null,
      cancelled_at: isDone ? null : order.cancelled_at,
    };
  });
}

function describeStep(number, step, previous) {
  const status = step.status.replaceAll('_', ' ');
  if (!previous) return ['order_created', `created ${number}`];
  if (status === 'cancelled') return ['order_cancelled', `cancelled ${number}`];
  if (previous.status === 'ready' && status === 'in process') {
    return ['order_stepped_back', `moved ${number} back to ${status}`];
  }
  return ['order_moved', `marked ${number} ${status}`];
}

function generateEvents(random, { order, steps, payments, clerk, crew }) {
  const event = (actor, [kind, deed], created_at, status = null) => ({
    actor_id: actor.id,
    kind,
    status,
    message: `${actor.name} ${deed}`,
    created_at,
  });
  const paidDeed = ['order_paid', `took USD ${(order.total / 100).toFixed(2)} for ${order.number}`];

  return [
    ...steps.map((step, index) => {
      const deed = describeStep(order.number, step, steps[index - 1]);
      return event(index === 0 ? clerk : random.pick(crew), deed, toTime(step.at), step.status);
    }),
    ...payments.slice(0, 1).map((payment) => event(clerk, paidDeed, payment.created_at)),
  ].sort((a, b) => a.created_at - b.created_at);
}

function statusColumns(random, steps) {
  const lastEntered = (status) => toTime(steps.findLast((step) => step.status === status)?.at);
  const { status, at } = steps.at(-1);
  return {
    status,
    status_version: steps.length - 1,
    revision: steps.length,
    status_history: steps.map((step) => step.status),
    status_times: steps.map((step) => toTime(step.at)),
    created_at: toTime(steps[0].at),
    updated_at: toTime(at),
    ready_at: lastEntered('ready'),
    delivered_at: lastEntered('delivered'),
    cancelled_at: lastEntered('cancelled'),
    cancel_reason: status === 'cancelled' ? random.pick(CANCEL_REASONS) : null,
  };
}

export function generateOrder(random, { shop, services, createdAt, now, whenOpen }) {
  const { branch, crew, staff, customers } = shop;
  const customer = random.pick(customers);
  const clerk = random.pick(crew);
  const isPickup = random.chance(0.35);
  const isDelivery = random.chance(isPickup ? 0.9 : 0.2);
  const journey = planJourney(random, createdAt, { isPickup, isDelivery, whenOpen });
  const steps = journey.filter((step) => step.at <= now);

  const items = generateItems(random, services);
  const subtotal = items.reduce((sum, item) => sum + item.line_total, 0);
  const discount = random.chance(0.1) ? Math.round(subtotal / 10) : 0;

  const hoursOn = (hours) => whenOpen((Math.ceil(createdAt / HOUR) + hours) * HOUR);
  const order = {
    id: randomUUID(),
    business_id: branch.business_id,
    branch_id: branch.id,
    number: `${branch.prefix}-${String(shop.orderCount).padStart(6, '0')}`,
    customer_id: customer.id,
    created_by: clerk.id,
    type: isPickup ? 'pickup' : 'walkin',
    pickup_address: isPickup ? customer.addresses[0] : null,
    pickup_window_start: isPickup ? toTime(hoursOn(6)) : null,
    pickup_window_end: isPickup ? toTime(hoursOn(6) + 2 * HOUR) : null,
    delivery_address: isDelivery ? customer.addresses[0] : null,
    due_at: toTime(hoursOn(random.pick([24, 48, 48, 48, 72, 72]))),
    subtotal,
    discount,
    total: subtotal - discount,
    tag_code: random.chance(0.5) ? `T${random.int(10_000, 99_999)}` : null,
    notes: random.chance(0.15) ? random.pick(ORDER_NOTES) : null,
    ...statusColumns(random, steps),
  };
  const payments = generatePayments(random, { order, journey, now });
  const { business_id, branch_id, id: order_id } = order;
  const linked = (rows, extra) =>
    rows.map((row) => ({ business_id, branch_id, order_id, ...row, ...extra }));

  return {
    orders: [{ ...order, paid: payments.length === 1 }],
    order_items: linked(items, { booked_at: order.cancelled_at ? null : order.created_at }),
    payments: linked(payments, { taken_by: clerk.id }),
    tasks: linked(generateTasks(random, { order, journey, now, staff, hoursOn })),
    activity_events: linked(generateEvents(random, { order, steps, payments, clerk, crew })),
  };
}
