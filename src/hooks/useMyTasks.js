import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useNotices } from '../context/NoticeContext';
import { orderQuery } from '../services/orderCache';
import { listMyTasks } from '../services/taskService';
import { withPending } from '../utils/changes';
import { TASK_KINDS } from '../utils/labels';
import { isUnfinished, tasksOf } from '../utils/tasks';
import { useQueueEntries } from './useOrders';

const MY_TASKS = { queryKey: ['myTasks'], queryFn: listMyTasks };

export function useMyTasks() {
  const query = useQuery(MY_TASKS);
  const entries = useQueueEntries();
  const { data } = query;
  const orders = useMemo(
    () => (data ?? []).map((order) => withPending(order, entries)),
    [data, entries],
  );
  const count = tasksOf(orders).filter(({ task }) => isUnfinished(task)).length;
  return { query, orders, count };
}

/** Saves the orders behind the user's tasks ahead, so that they open offline. */
export function useTaskOrdersSavedAhead() {
  const client = useQueryClient();
  const { data, dataUpdatedAt } = useQuery(MY_TASKS);

  useEffect(() => {
    let isCurrent = true;
    // One at a time, to leave the connection free for what the user does meanwhile.
    (async () => {
      for (const { id, revision } of data ?? []) {
        const query = orderQuery(id);
        const isSaved = client.getQueryData(query.queryKey)?.revision >= revision;
        if (isCurrent && !isSaved) await client.prefetchQuery(query);
      }
    })();
    return () => {
      isCurrent = false;
    };
  }, [client, data, dataUpdatedAt]);
}

export function useNewTaskNotice(openMyTasks) {
  const { notify } = useNotices();
  const { data } = useQuery(MY_TASKS);
  const knownIds = useRef(null);

  useEffect(() => {
    if (!data) return;
    const cards = tasksOf(data);
    const added = knownIds.current && cards.find(({ task }) => !knownIds.current.has(task.id));
    knownIds.current = new Set(cards.map(({ task }) => task.id));

    if (added) {
      const kind = TASK_KINDS[added.task.kind].label.toLowerCase();
      const title = `New ${kind} task for ${added.order.number}`;
      notify(title, { detail: 'Tap to open My Tasks.', onPress: openMyTasks });
    }
  }, [data, notify, openMyTasks]);
}
