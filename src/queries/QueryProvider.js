import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { createQueryClient } from './createQueryClient';
import { createPersistOptions } from './queryPersistence';

/** Provides a query cache that is stored under `userId`. Mount it with `key={userId}`. */
export function QueryProvider({ userId, children }) {
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => userId && createPersistOptions(userId));

  if (!userId) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
