import { isUnfinished } from '../utils/tasks';
import { getOrder } from './orderService';

// Replies can arrive out of order, so the higher revision wins.
const newer = (held, order) => (held?.revision > order.revision ? held : order);

export const orderQuery = (id) => ({
  queryKey: ['order', id],
  async queryFn({ client, queryKey }) {
    const order = await getOrder(id);
    return newer(client.getQueryData(queryKey), order);
  },
});

function updateRows(rows, order, extraOf = () => {}) {
  const { id, revision, status, paid, total, due_at } = order;
  return rows.map((row) =>
    row.id === id
      ? newer(row, { ...row, revision, status, paid, total, due_at, ...extraOf(row) })
      : row,
  );
}

/** Puts a fresh order wherever it shows, so no list falls back while it waits to be read again. */
export function cacheOrder(client, order) {
  const stillMine = (row) => ({
    tasks: order.tasks.filter(
      (task) => isUnfinished(task) && task.assignee_id === row.tasks[0]?.assignee_id,
    ),
  });

  client.setQueryData(['order', order.id], (held) => newer(held, order));
  client.setQueryData(['myTasks'], (rows) => rows && updateRows(rows, order, stillMine));
  client.setQueriesData({ queryKey: ['orders'] }, (list) => {
    if (!list?.pages.some(({ rows }) => rows.some(({ id }) => id === order.id))) return undefined;
    return {
      ...list,
      pages: list.pages.map((page) => ({ ...page, rows: updateRows(page.rows, order) })),
    };
  });
}

/** After this phone's own change: reads already under way are older than it, so they start over. */
export function cacheOwnChange(client, order) {
  cacheOrder(client, order);
  client.invalidateQueries({ queryKey: ['orders'] });
  client.invalidateQueries({ queryKey: ['myTasks'] });
}
