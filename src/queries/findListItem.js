/** Returns the item with `id` from any cached `useApiList` query whose key starts with `queryKey`. */
export function findListItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
