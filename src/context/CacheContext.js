import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createPersistOptions, createQueryClient } from '../services/queryCache';
import { useSession } from './SessionContext';

const AfterRestoring = ({ children }) => (useIsRestoring() ? null : children);

export function CacheProvider({ children }) {
  const { account } = useSession();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(account.id));

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <AfterRestoring>{children}</AfterRestoring>
    </PersistQueryClientProvider>
  );
}
