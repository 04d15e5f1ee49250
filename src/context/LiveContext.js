import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { watchReadiness } from '../services/connection';
import { createLiveCache } from '../services/liveCache';
import { createPoller } from '../services/poller';
import { useQueue } from './QueueContext';
import { useSession } from './SessionContext';

const LiveContext = createContext(null);

export function LiveProvider({ children }) {
  const { status } = useSession();
  const client = useQueryClient();
  const queue = useQueue();

  const [liveCache] = useState(() => createLiveCache(client));
  const [poller] = useState(() =>
    createPoller({
      onChange: liveCache.takeChange,
      onRecovery() {
        queue.retry();
        client.invalidateQueries({}, { cancelRefetch: false });
      },
    }),
  );

  useEffect(() => {
    if (status !== 'active') return undefined;
    const stopWatching = watchReadiness(poller.setRunning);
    return () => {
      stopWatching();
      poller.setRunning(false);
      liveCache.stop();
    };
  }, [liveCache, poller, status]);

  return <LiveContext value={poller}>{children}</LiveContext>;
}

export const usePoller = () => useContext(LiveContext);
