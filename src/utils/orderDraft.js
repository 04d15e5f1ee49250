// What the order form holds while it is being typed.
import { amountAsTyped } from './money';
import { HOUR, MINUTE, roundUp, toIso } from './time';

const TEXT_FIELDS = ['pickup_address', 'delivery_address', 'tag_code', 'notes'];
const TIME_FIELDS = ['due_at', 'pickup_window_start', 'pickup_window_end'];
const USUAL_WINDOW = 2 * HOUR;
const USUAL_TURNAROUND = 48 * HOUR;

export function newDraft({ branchId, customer = null, now }) {
  const windowStart = roundUp(now + 30 * MINUTE, HOUR);
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, ''])),
    customer,
    isNewCustomer: false,
    name: '',
    phone: '',
    branch_id: branchId,
    type: 'walkin',
    pickup_window_start: toIso(windowStart),
    pickup_window_end: toIso(windowStart + USUAL_WINDOW),
    due_at: toIso(roundUp(now + USUAL_TURNAROUND, 5 * MINUTE)),
    items: [],
    discount: '',
  };
}

export function draftOfOrder(order, business, now) {
  const filled = [...TEXT_FIELDS, ...TIME_FIELDS].filter((name) => order[name]);
  return {
    ...newDraft({ branchId: order.branch_id, customer: order.customer, now }),
    ...Object.fromEntries(filled.map((name) => [name, order[name]])),
    type: order.type,
    discount: order.discount ? amountAsTyped(order.discount, business) : '',
    items: order.items.map(({ id, service_id, name, unit, quantity, unit_price }) => ({
      ...lineOfService({ id: service_id, name, unit, price: unit_price }, business),
      lineId: id,
      quantity: String(quantity),
    })),
  };
}

export function lineOfService({ id, name, unit, price }, business) {
  return { service_id: id, name, unit, quantity: '1', price: amountAsTyped(price, business) };
}

/** A moved pickup window keeps its length, and pushes back a due time that it overtakes. */
export function timesAfterPickup({ pickup_window_start, pickup_window_end, due_at }, newStart) {
  const length = Date.parse(pickup_window_end) - Date.parse(pickup_window_start);
  const end = Date.parse(newStart) + (length > 0 ? length : USUAL_WINDOW);
  return {
    pickup_window_end: toIso(end),
    due_at: Date.parse(due_at) > end ? due_at : toIso(end + USUAL_TURNAROUND),
  };
}

/** The next few days at the time already chosen, or for today some hours on if that has passed. */
export function dueChoices(dueAt, calendar, now) {
  const chosenDay = dueAt ? calendar.daysAhead(dueAt, now) : null;
  const endOfDay = Date.parse(calendar.fromWallClock(`${calendar.show(now, 'yyyy-MM-dd')}T23:59`));
  const laterToday = toIso(Math.min(roundUp(now + 4 * HOUR, 30 * MINUTE), endOfDay));

  return ['Today', 'Tomorrow', null, null].map((label, day) => {
    const time = calendar.addDays(dueAt || now, day - (chosenDay ?? 0));
    return {
      label: label ?? calendar.show(time, 'EEE'),
      time: day === 0 && day !== chosenDay && Date.parse(time) < now + HOUR ? laterToday : time,
      isOn: day === chosenDay,
    };
  });
}

function isSameCustomer({ customer }, { customer_id, new_customer }) {
  if (!new_customer) return customer.id === customer_id;
  return customer.name === new_customer.name && customer.phone === new_customer.phone;
}

function isSameLine(stored, { service_id, quantity, unit_price = stored.unit_price }) {
  return (
    stored.service_id === service_id &&
    stored.quantity === quantity &&
    stored.unit_price === unit_price
  );
}

/** Whether the stored order already holds everything that the form would send. */
export function holdsInput(order, input) {
  const isSame = (name, read = (value) => value) => read(order[name]) === read(input[name] ?? null);
  return (
    isSameCustomer(order, input) &&
    ['type', 'discount', ...TEXT_FIELDS].every((name) => isSame(name)) &&
    TIME_FIELDS.every((name) => isSame(name, (time) => time && Date.parse(time))) &&
    order.items.length === input.items.length &&
    order.items.every((item, index) => isSameLine(item, input.items[index]))
  );
}
