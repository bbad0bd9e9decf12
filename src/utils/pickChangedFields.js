/**
 * Returns the fields of `values` that differ from `initialValues`. An edit form sends only these:
 * it can open on a cached record, whose other fields would undo a newer change.
 */
export function pickChangedFields(values, initialValues) {
  const isChanged = ([name, value]) =>
    JSON.stringify(value) !== JSON.stringify(initialValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}
