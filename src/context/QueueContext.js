import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { createChangeQueue } from '../services/changeQueue';
import { sendChange } from '../services/changeSender';
import { cacheOwnChange, orderQuery } from '../services/orderCache';
import { createQueueStorage } from '../services/queueStorage';
import { useNotices } from './NoticeContext';
import { useSession } from './SessionContext';

const QueueContext = createContext(null);

function explainRefusal({ orderNumber, noteIfRefused }) {
  if (noteIfRefused) return `${orderNumber}: ${noteIfRefused.note} A note on the order says so.`;
  return `Your change to ${orderNumber} was not applied.`;
}

export function QueueProvider({ children }) {
  const { account, status } = useSession();
  const { notify } = useNotices();
  const client = useQueryClient();

  const [queue] = useState(() =>
    createChangeQueue({
      storage: createQueueStorage(account.id),
      send: (entry) => sendChange(entry, account.id),
      onApplied: (order) => cacheOwnChange(client, order),
      onRefused(entry, error) {
        notify(error.message, { detail: explainRefusal(entry) });
        client.invalidateQueries();
        client.prefetchQuery(orderQuery(entry.orderId));
      },
    }),
  );

  useEffect(() => {
    if (status === 'active') queue.start();
    return queue.stop;
  }, [queue, status]);

  return <QueueContext value={queue}>{children}</QueueContext>;
}

export const useQueue = () => useContext(QueueContext);
