import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

export const POLL_INTERVAL_MS = 3_000;

/** A query that refreshes when its screen is shown and stops polling when it is hidden. */
export function useApiQuery(options) {
  return useQuery({ subscribed: useIsFocused(), ...options });
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/**
 * The same for a paginated list. `data` is the first page with the `items` of all loaded pages.
 * @param {{ fetchPage: (cursor?: string) => Promise<object> }} options
 */
export function useApiList({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    subscribed: useIsFocused(),
    ...options,
  });
}
