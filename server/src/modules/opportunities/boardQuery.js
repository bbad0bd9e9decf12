import { buildWordCondition } from '../../database/searchPatterns.js';
import { DISTANCE_KM_SQL, calculateBoundingBox } from './distance.js';

const MAX_SEARCH_WORD_COUNT = 6;
const WITHIN_RADIUS_SQL = `${DISTANCE_KM_SQL} <= :radiusKm`;

const SORT_VALUE_SQL = {
  soonest: 'starts_at',
  nearest: 'unit_vector <-> build_unit_vector(:lat, :lng)',
};

// Each filter is { sql, bindings }. User input reaches the statement only through `bindings`.

function buildSearchFilters(search = '') {
  const words = search.match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_WORD_COUNT).map((word, index) => {
    const text = buildWordCondition('search_text', word, `text${index}`);
    const name = buildWordCondition('normalize_search_text(name)', word, `name${index}`);
    return {
      sql: `(${text.sql} or company_id = any(array(select id from companies where ${name.sql})))`,
      bindings: { ...text.bindings, ...name.bindings },
    };
  });
}

function buildBoxFilter(query) {
  const box = calculateBoundingBox(query);
  const lngOperator = box.minLng > box.maxLng ? 'or' : 'and';
  return {
    sql: `lat between :minLat and :maxLat and (lng >= :minLng ${lngOperator} lng <= :maxLng)`,
    bindings: box,
  };
}

function buildFilters(query, now) {
  const { kind, region, companyId, search, lat, sort, cursor } = query;
  const filtersByBox = lat !== undefined && sort === 'soonest';
  return [
    { sql: "status = 'open' and ends_at >= :now", bindings: { now } },
    kind && { sql: 'kind = :kind', bindings: { kind } },
    region && { sql: 'region = :region', bindings: { region } },
    companyId && { sql: 'company_id = :companyId', bindings: { companyId } },
    filtersByBox && buildBoxFilter(query),
    filtersByBox && { sql: WITHIN_RADIUS_SQL },
    cursor && {
      sql: `(${SORT_VALUE_SQL[sort]}, id) > (:cursorValue, :cursorId)`,
      bindings: { cursorValue: cursor[0], cursorId: cursor[1] },
    },
    ...buildSearchFilters(search),
  ].filter(Boolean);
}

/** Builds the subquery for one page, plus one row, of the board, with each row's `sort_value`. */
export function buildBoardQuery(query, now) {
  const { sort, limit, lat, lng, radiusKm } = query;
  const filters = buildFilters(query, now);
  const matchesSql = `
    select *, ${SORT_VALUE_SQL[sort]} as sort_value from opportunities
    where ${filters.map((filter) => filter.sql).join(' and ')}`;

  const soonestSql = `${matchesSql} order by sort_value, id limit :rowCount`;
  // The GiST index sorts by distance alone, so `with ties` keeps the rows that id then orders.
  // The radius applies afterwards: inside, it would scan the whole index for a short page.
  const nearestSql = `
    select * from (${matchesSql} order by sort_value fetch first :rowCount rows with ties) nearest
    where ${WITHIN_RADIUS_SQL}`;

  return {
    sql: sort === 'nearest' ? nearestSql : soonestSql,
    bindings: Object.assign(
      { rowCount: limit + 1 },
      lat !== undefined && { lat, lng, radiusKm },
      ...filters.map((filter) => filter.bindings),
    ),
  };
}
