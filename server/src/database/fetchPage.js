/**
 * Runs `query` as one keyset page ordered by (`sortColumn`, `idColumn`).
 * Each row must hold `id` and the sort value in `sortField`.
 *
 * @param {import('knex').Knex.QueryBuilder} query
 * @param {{ limit: number, cursor?: [unknown, string] }} page The parsed page parameters.
 */
export async function fetchPage(query, page, { sortColumn, idColumn, sortField, direction }) {
  if (page.cursor) {
    const operator = direction === 'desc' ? '<' : '>';
    query.whereRaw(`(??, ??) ${operator} (?, ?)`, [sortColumn, idColumn, ...page.cursor]);
  }
  const rows = await query
    .orderBy(sortColumn, direction)
    .orderBy(idColumn, direction)
    .limit(page.limit + 1);

  return buildPage(rows, page.limit, sortField);
}

/** Builds `{ items, nextCursor }` from a result that was limited to `limit + 1` rows. */
export function buildPage(rows, limit, sortField) {
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const cursor = JSON.stringify([lastItem[sortField], lastItem.id]);
  return { items, nextCursor: Buffer.from(cursor).toString('base64url') };
}
