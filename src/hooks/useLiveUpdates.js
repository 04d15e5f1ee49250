import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePoller } from '../context/LiveContext';

export function useLiveUpdates({ orderId, branchId }) {
  const poller = usePoller();
  useFocusEffect(
    useCallback(
      () => poller.watch({ order_id: orderId, branch_id: branchId }),
      [poller, orderId, branchId],
    ),
  );
}

/** The last 50 events, which polling puts in the cache. */
export const useEvents = (branchId) =>
  useQuery({ queryKey: ['events', branchId], queryFn: skipToken }).data;
