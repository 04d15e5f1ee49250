import { isPast } from './time';

export const isUnfinished = (task) => task.status === 'open' || task.status === 'in_progress';
export const isTaskOverdue = (task, now) => isUnfinished(task) && isPast(task.due_at, now);

/** The status that the server says this step leads to, or nothing if the step has to wait. */
export const statusAfterStep = (order, task, step) => task.steps[order.status]?.[step];

/** The user's own task, and its step, that would take the order to this status. */
export function taskStepReaching(order, status, userId) {
  return order.tasks
    .filter((task) => task.assignee_id === userId && isUnfinished(task))
    .flatMap((task) => ['in_progress', 'done'].map((step) => ({ task, step })))
    .find(
      ({ task, step }) => step !== task.status && statusAfterStep(order, task, step) === status,
    );
}

export function addressOf(order, task) {
  return { pickup: order.pickup_address, delivery: order.delivery_address }[task.kind];
}

export const tasksOf = (orders) =>
  orders.flatMap((order) => order.tasks.map((task) => ({ order, task })));

export function groupTasks(orders, calendar, now) {
  const groups = { Overdue: [], Today: [], Later: [] };
  const cards = tasksOf(orders)
    .filter(({ task }) => isUnfinished(task) || task.isPending)
    .sort((a, b) => Date.parse(a.task.due_at) - Date.parse(b.task.due_at));

  for (const card of cards) {
    const { due_at } = card.task;
    if (isPast(due_at, now)) groups.Overdue.push(card);
    else groups[calendar.daysAhead(due_at, now) === 0 ? 'Today' : 'Later'].push(card);
  }
  return Object.entries(groups)
    .map(([title, data]) => ({ title, data }))
    .filter(({ data }) => data.length > 0);
}

export function suggestKind(order) {
  const lacks = (...kinds) =>
    !order.tasks.some((task) => kinds.includes(task.kind) && task.status !== 'cancelled');
  const isCleaned = ['ready', 'out_for_delivery'].includes(order.status);

  if (order.status === 'pickup_scheduled' && lacks('pickup')) return 'pickup';
  if (!isCleaned && lacks('wash', 'dryclean')) return 'wash';
  return isCleaned || order.delivery_address ? 'delivery' : 'iron';
}

export const suggestDueTime = (order, kind) =>
  (kind === 'pickup' && order.pickup_window_end) || order.due_at;
