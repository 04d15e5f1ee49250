import { isPast } from './time';

export const isOpen = (status) => status !== 'delivered' && status !== 'cancelled';
export const isOverdue = (order, now) => isOpen(order.status) && isPast(order.due_at, now);
export const isOwed = ({ paid, total, status }) => !paid && total > 0 && status !== 'cancelled';
export const customerName = (order) => order.customer?.name ?? 'Deleted customer';

/** The order's steps, each with the event that last entered it if it has been reached. */
export function timelineOf(order) {
  const moves = order.events.filter((event) => event.status);
  const lastEntry = (status) => moves.findLast((event) => event.status === status);
  const isCancelled = order.status === 'cancelled';
  const furthest = isCancelled
    ? moves.findLast((event) => event.status !== 'cancelled')?.status
    : order.status;

  const reached = order.path.slice(0, order.path.indexOf(furthest) + 1);
  if (isCancelled) reached.push('cancelled');

  return (isCancelled ? reached : order.path).map((status) =>
    reached.includes(status) ? { status, isReached: true, event: lastEntry(status) } : { status },
  );
}
