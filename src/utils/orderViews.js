// The chips on Orders, and the list_orders filter that a choice of them makes.
import { STATUSES, toOptions } from './labels';
import { isOpen } from './orders';

const FILTERS = { open: { open: true }, overdue: { concern: 'overdue' }, all: {} };
const OPEN_ONLY_KEYS = ['open', 'concern', 'assignee_id', 'unassigned'];

export const ORDER_VIEWS = toOptions({
  open: { label: 'Open' },
  overdue: { label: 'Overdue' },
  all: { label: 'All' },
  ...STATUSES,
});

export const filterOfView = (view) => FILTERS[view] ?? { status: view };

/** Work in hand reads best soonest first, and history latest first. */
export function includesHistory(filter) {
  if (filter.status) return !isOpen(filter.status);
  return !OPEN_ONLY_KEYS.some((key) => filter[key]);
}
