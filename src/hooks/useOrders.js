import { useMemo } from 'react';
import { useQueue } from '../context/QueueContext';
import { orderQuery } from '../services/orderCache';
import { listOrders } from '../services/orderService';
import { withPending } from '../utils/changes';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';
import { useStore } from './useStore';

const NO_ENTRIES = [];

export const useOrderList = (filter) => usePagedQuery('orders', listOrders, filter);
export const useOrder = (id) => useScreenQuery(orderQuery(id));
export const useQueueEntries = () => useStore(useQueue().entries);

/** Redraws only while this order has changes in the queue, so one tap leaves other rows alone. */
export function useWithPending(order) {
  const { get, subscribe } = useQueue().entries;
  const entries = useStore({
    subscribe,
    get: () => (get().some((entry) => entry.orderId === order?.id) ? get() : NO_ENTRIES),
  });
  return useMemo(() => order && withPending(order, entries), [order, entries]);
}
