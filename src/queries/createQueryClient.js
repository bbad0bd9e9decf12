import { QueryCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../utils/showErrorToast';

const STALE_TIME_MS = 2_000;
// Unused queries stay for offline reading; queryPersistence bounds what is stored.
const GARBAGE_COLLECTION_TIME_MS = Infinity;

// A polled query fails every few seconds during an outage, which is reported once.
const reportedQueries = new WeakSet();

function retryQuery(query) {
  reportedQueries.delete(query);
  query.fetch().catch(() => {});
}

// Without data the screen shows an error state, and without a response the offline banner.
function reportRefreshFailure(error, query) {
  const isShowingData = query.state.data !== undefined && query.isActive();
  if (error.status >= 500 && isShowingData && !reportedQueries.has(query)) {
    reportedQueries.add(query);
    showErrorToast(error, () => retryQuery(query));
  }
}

export function createQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: reportRefreshFailure,
      onSuccess: (_data, query) => reportedQueries.delete(query),
    }),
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
