// The kinds of queued change: how each is made, shown on its order while it waits, and named.
import { v4 as uuid } from 'uuid';
import { METHODS, moveLabel, TASK_KINDS, TASK_STEPS } from './labels';
import { isWaiting } from './queueRules';
import { statusAfterStep } from './tasks';

function change(kind, order, details) {
  return { id: uuid(), kind, orderId: order.id, orderNumber: order.number, ...details };
}

/** `order` is the one on screen, with its pending changes laid over it. */
export function moveChange(order, status, reason = null) {
  const follows = order.lastPendingStep ?? null;
  const statusVersion = follows ? null : order.status_version;
  const seen = { from: order.status, paid: order.paid, statusVersion };
  return change('move', order, { status, reason, follows, ...seen });
}

/** Cash may have changed hands, so a payment that is refused leaves a note on its order. */
export function paymentChange(order, method, shownTotal) {
  const note = `${shownTotal} was taken (${method}) but not recorded, because the order had changed.`;
  return change('payment', order, {
    total: order.total,
    method,
    noteIfRefused: { id: uuid(), note },
  });
}

export const noteChange = (order, note) => change('note', order, { note });

export function taskChange(order, task, status) {
  const after = statusAfterStep(order, task, status);
  const orderStatus = after && after !== order.status ? after : null;
  return change('task', order, { taskId: task.id, taskKind: task.kind, status, orderStatus });
}

export function photoChange(order, businessId, taskId = null) {
  const entry = change('photo', order, { taskId });
  return { ...entry, fileRef: `${businessId}/${order.id}/${entry.id}.jpg` };
}

const withTask = (order, taskId, changes) =>
  order.tasks?.map((task) => (task.id === taskId ? { ...task, ...changes } : task));

const withRow = (rows = [], key, row) =>
  rows.some((stored) => stored[key] === row[key]) ? rows : [...rows, { ...row, isPending: true }];

// Each is harmless on an order that already holds the change, as one does after a lost reply.
const OVERLAYS = {
  move: (order, { id, status, reason }) => ({ status, cancel_reason: reason, lastPendingStep: id }),
  payment: () => ({ paid: true, isPaymentPending: true }),
  note: (order, { id, note }) => ({
    later_notes: withRow(order.later_notes, 'change_id', { change_id: id, note }),
  }),
  photo: (order, { id, fileRef, taskId }) => ({
    photos: withRow(order.photos, 'file_ref', { id, file_ref: fileRef }),
    tasks: withTask(order, taskId, { lacks_proof: false }),
  }),
  task: (order, { id, taskId, status, orderStatus }) => ({
    status: orderStatus ?? order.status,
    tasks: withTask(order, taskId, { status, isPending: true }),
    lastPendingStep: id,
  }),
};

/** The order, whole or as a list row, as it will be once its waiting changes are applied. */
export function withPending(order, entries) {
  return entries
    .filter((entry) => entry.orderId === order.id && isWaiting(entry))
    .reduce(
      (shown, entry) => ({ ...shown, ...OVERLAYS[entry.kind](shown, entry), isPending: true }),
      order,
    );
}

const DESCRIPTIONS = {
  move: ({ status }) => (status === 'cancelled' ? 'Cancel order' : moveLabel(status)),
  payment: ({ total, method }, format) =>
    `${METHODS[method].label} payment of ${format.money(total)}`,
  note: ({ note }) => `Note: ${note}`,
  photo: () => 'Add photo',
  task: ({ status, taskKind }) =>
    `${TASK_STEPS[status].verb} ${TASK_KINDS[taskKind].label.toLowerCase()} task`,
};

export const describeChange = (entry, format) => DESCRIPTIONS[entry.kind](entry, format);
