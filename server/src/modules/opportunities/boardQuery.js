import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { DISTANCE_KM_SQL, calculateBoundingBox, calculateChordLength } from './distance.js';

const MAX_SEARCH_WORD_COUNT = 6;
const ORIGIN_SQL = 'build_unit_vector(:lat, :lng)';

const SORT_VALUE_SQL = {
  soonest: 'starts_at',
  nearest: `unit_vector <-> ${ORIGIN_SQL}`,
};

// Each filter is { sql, bindings }. User input reaches the statement only through `bindings`.

function buildSearchFilters(search = '') {
  const words = search.match(/\S+/g) ?? [];
  return words.slice(0, MAX_SEARCH_WORD_COUNT).map((word, index) => {
    const patternSql = `normalize_search_text(:pattern${index})`;
    return {
      sql: `(search_text like ${patternSql} or company_id = any(array(
        select id from companies where normalize_search_text(name) like ${patternSql})))`,
      bindings: { [`pattern${index}`]: buildContainsPattern(word) },
    };
  });
}

/** Narrows the rows to a box that the index of `sort` can test, before the exact distance. */
function buildBoxFilter({ lat, lng, radiusKm, sort }) {
  if (sort === 'nearest') {
    return {
      sql: `unit_vector <@ cube_enlarge(${ORIGIN_SQL}, :chordLength, 3)`,
      bindings: { chordLength: calculateChordLength(radiusKm) },
    };
  }
  const box = calculateBoundingBox({ lat, lng, radiusKm });
  const lngOperator = box.minLng > box.maxLng ? 'or' : 'and';
  return {
    sql: `lat between :minLat and :maxLat and (lng >= :minLng ${lngOperator} lng <= :maxLng)`,
    bindings: box,
  };
}

function buildFilters(query, now) {
  const { kind, region, companyId, search, lat, lng, radiusKm, sort, cursor } = query;
  const hasOrigin = lat !== undefined;
  return [
    { sql: "status = 'open' and ends_at >= :now", bindings: { now } },
    kind && { sql: 'kind = :kind', bindings: { kind } },
    region && { sql: 'region = :region', bindings: { region } },
    companyId && { sql: 'company_id = :companyId', bindings: { companyId } },
    hasOrigin && buildBoxFilter(query),
    hasOrigin && { sql: `${DISTANCE_KM_SQL} <= :radiusKm`, bindings: { lat, lng, radiusKm } },
    cursor && {
      sql: `(${SORT_VALUE_SQL[sort]}, id) > (:cursorValue, :cursorId)`,
      bindings: { cursorValue: cursor[0], cursorId: cursor[1] },
    },
    ...buildSearchFilters(search),
  ].filter(Boolean);
}

/** Builds the subquery for one page, plus one row, of the board, with each row's `sort_value`. */
export function buildBoardQuery(query, now) {
  const filters = buildFilters(query, now);
  // The GiST index sorts by distance alone, so `with ties` supplies the rows that id then orders.
  const orderSql = query.sort === 'nearest' ? 'sort_value' : 'sort_value, id';
  return {
    sql: `
      select *, ${SORT_VALUE_SQL[query.sort]} as sort_value
      from opportunities
      where ${filters.map((filter) => filter.sql).join(' and ')}
      order by ${orderSql}
      fetch first :rowCount rows with ties`,
    bindings: Object.assign(
      { rowCount: query.limit + 1 },
      ...filters.map((filter) => filter.bindings),
    ),
  };
}
