import knex from 'knex';
import { camelCase, memoize, snakeCase } from 'lodash-es';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

// A `date` column stays 'YYYY-MM-DD'; as a Date it would shift with the process time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
// count(*) and sum() return bigint; every such value here is below Number.MAX_SAFE_INTEGER.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const toColumnName = memoize((identifier) => (identifier === '*' ? '*' : snakeCase(identifier)));
const toFieldName = memoize(camelCase);

function convertRow(row) {
  const record = {};
  for (const column in row) record[toFieldName(column)] = row[column];
  return record;
}

function convertResponse(response) {
  if (Array.isArray(response)) return response.map(convertValue);
  if (response instanceof pg.Result) return { ...response, rows: response.rows.map(convertRow) };
  return convertValue(response);
}

function convertValue(value) {
  return value?.constructor === Object ? convertRow(value) : value;
}

/** Creates a knex instance that maps camelCase identifiers to snake_case columns and back. */
export function createDatabase(databaseUrl, { poolSize = 10 } = {}) {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: poolSize },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    // Keeps bound values, such as coordinates and email addresses, out of error messages.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toColumnName(identifier)),
    postProcessResponse: convertResponse,
  });
}
