/** Returns QueryList items for a titled group of `rows`, or none for an empty group. */
export function buildSection(id, section, rows) {
  return rows.length > 0 ? [{ id, section }, ...rows] : [];
}
