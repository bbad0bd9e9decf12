/** Replaces the items of each cached page of a `useApiList` query with `mapItems(items, index)`. */
export function mapListItems(queryClient, queryKey, mapItems) {
  queryClient.setQueryData(
    queryKey,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: mapItems(page.items, index) })),
      },
    // The offline banner shows the age of the last response, which a local change does not renew.
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}
