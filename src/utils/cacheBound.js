// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
export const CACHE_CHARACTERS = 600_000;
const PAGES_KEPT = 2;

function forSaving(query) {
  let { data } = query.state;
  if (data.pages) {
    data = {
      pages: data.pages.slice(0, PAGES_KEPT),
      pageParams: data.pageParams.slice(0, PAGES_KEPT),
    };
  }
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** Keeps the profile and the user's tasks, then the orders behind them, then what was read last. */
export function serializeWithinBound(saved) {
  const { queries } = saved.clientState;
  const taskOrders = queries.find(({ queryKey }) => queryKey[0] === 'myTasks')?.state.data ?? [];
  const rank = ({ queryKey: [subject, id] }) => {
    if (subject === 'profile' || subject === 'myTasks') return 0;
    return taskOrders.some((order) => order.id === id) ? 1 : 2;
  };

  let room = CACHE_CHARACTERS;
  const kept = queries
    .map(forSaving)
    .sort((a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length + 1) > 0);

  return JSON.stringify({ ...saved, clientState: { mutations: [], queries: kept } });
}
