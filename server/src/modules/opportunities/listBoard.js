import { buildPage } from '../../database/fetchPage.js';
import { COMPANY_SUMMARY_SQL } from '../companies/summary.js';
import { ACCEPTED_COUNT_SQL } from './acceptedCount.js';
import { buildBoardQuery } from './boardQuery.js';
import { DISTANCE_KM_SQL } from './distance.js';
import { buildCertificationsSql, checkQualification } from './qualification.js';

const buildTimestampSql = (column) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

// This is the busiest route, so PostgreSQL builds each item: parsing one JSON value costs Node
// far less than parsing 20 columns and converting their timestamps twice.
function buildItemSql(hasOrigin) {
  return `json_build_object(
    'id', opportunities.id, 'companyId', company_id, 'kind', kind, 'title', title,
    'description', opportunities.description,
    'region', opportunities.region,
    'location', json_build_object('lat', lat, 'lng', lng, 'label', location_label),
    'timeZone', time_zone,
    'startsAt', ${buildTimestampSql('starts_at')}, 'endsAt', ${buildTimestampSql('ends_at')},
    'positionsNeeded', positions_needed, 'positions', positions, 'requiredCerts', required_certs,
    'pay', pay, 'urgent', urgent, 'status', status,
    'company', (select ${COMPANY_SUMMARY_SQL} from companies where companies.id = company_id),
    'openingCount', positions_needed - ${ACCEPTED_COUNT_SQL},
    'distanceKm', ${hasOrigin ? `round(${DISTANCE_KM_SQL} * 10) / 10` : 'null'},
    'application', (select json_build_object('type', type, 'status', status) from applications
                    where opportunity_id = opportunities.id and user_id = :viewerId))`;
}

function addQualification({ item, lastDate }, certifications) {
  const { requiredCerts, positions } = item;
  item.qualification = checkQualification(certifications, { requiredCerts, positions, lastDate });
  return item;
}

/** Lists the open opportunities that have not ended, in one statement. */
export async function listBoard({ database, clock }, viewerId, query) {
  const page = buildBoardQuery(query, clock.now());

  const { rows } = await database.raw(
    `select ${buildCertificationsSql(':viewerId')} as certifications,
       coalesce(json_agg(json_build_object(
         'id', opportunities.id, 'sortValue', sort_value, 'lastDate', last_date,
         'item', ${buildItemSql(query.lat !== undefined)}
       ) order by sort_value, opportunities.id), '[]') as entries
     from (${page.sql}) opportunities`,
    { ...page.bindings, viewerId },
  );

  const [{ certifications, entries }] = rows;
  const { items, nextCursor } = buildPage(entries, query.limit, 'sortValue');
  return { items: items.map((entry) => addQualification(entry, certifications)), nextCursor };
}
