/** Lists the tables that have a row whose text contains any of `values`. */
export async function findTablesContaining({ database }, values) {
  const tables = await database('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const matchingTables = [];
  for (const table of tables) {
    const row = await database({ record: table })
      .whereRaw('record::text like any(?)', [values.map((value) => `%${value}%`)])
      .first();
    if (row) matchingTables.push(table);
  }
  return matchingTables;
}
