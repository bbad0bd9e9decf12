import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../utils/showErrorToast';

const STALE_TIME_MS = 2_000;
// Unused queries stay for offline reading; queryPersistence bounds what is stored.
const GARBAGE_COLLECTION_TIME_MS = Infinity;

// Without data the screen shows an error state, and without a response the offline banner.
function reportRefreshFailure(error, query) {
  if (error.status >= 500 && query.state.data !== undefined && query.isActive()) {
    showErrorToast(error, () => query.fetch().catch(() => {}));
  }
}

export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportRefreshFailure }),
    defaultOptions: {
      // The default network mode would pause offline writes and replay them later.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: GARBAGE_COLLECTION_TIME_MS },
    },
  });
}
