// Brings the cache up to date when a poll reports a change.
import { cacheOrder } from './orderCache';

const REFRESH_GAP_MS = 3000;
const FOLLOWS_ORDERS = ['orders', 'myTasks', 'dashboard', 'customer', 'customers', 'users'];

const needsRefresh = ({ queryKey, state }) =>
  FOLLOWS_ORDERS.includes(queryKey[0]) || state.status === 'error';

export function createLiveCache(client) {
  let refreshedAt = -Infinity;
  let timer;

  function refresh() {
    // A read under way may be older than the change. Cancelling it could starve a slow connection,
    // so the refresh waits its turn.
    if (client.isFetching({ predicate: needsRefresh })) {
      timer = setTimeout(refresh, 500);
      return;
    }
    refreshedAt = performance.now();
    client.invalidateQueries({ predicate: needsRefresh });
  }

  return {
    takeChange({ order, events }, { branch_id = null }) {
      if (order) cacheOrder(client, order);
      if (events) client.setQueryData(['events', branch_id], events);

      clearTimeout(timer);
      timer = setTimeout(refresh, Math.max(0, refreshedAt + REFRESH_GAP_MS - performance.now()));
    },
    stop: () => clearTimeout(timer),
  };
}
