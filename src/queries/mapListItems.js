/**
 * Replaces the items of each cached page with `mapItems(items, pageIndex)`, in every `useApiList`
 * query whose key starts with `queryKey`.
 */
export function mapListItems(queryClient, queryKey, mapItems) {
  for (const [listKey, data] of queryClient.getQueriesData({ queryKey })) {
    if (!data) continue;
    const pages = data.pages.map((page, index) => ({
      ...page,
      items: mapItems(page.items, index),
    }));
    // The offline banner shows the age of the last response, which a local change does not renew.
    const updatedAt = queryClient.getQueryState(listKey).dataUpdatedAt;
    queryClient.setQueryData(listKey, { ...data, pages }, { updatedAt });
  }
}
