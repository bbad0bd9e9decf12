import { POLL_INTERVAL_MS } from '../hooks/useApiQuery';

const MIN_INTERVAL_PER_PAGE_MS = 1_000;

/** The `refetchInterval` of a list. A poll requests every loaded page, so many pages slow it down. */
export function getListPollInterval(query) {
  const pageCount = query.state.data?.pages.length ?? 0;
  return Math.max(POLL_INTERVAL_MS, pageCount * MIN_INTERVAL_PER_PAGE_MS);
}
