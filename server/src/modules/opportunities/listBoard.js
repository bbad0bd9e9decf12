import { buildPage } from '../../database/fetchPage.js';
import { selectCompanySummary } from '../companies/summary.js';
import { ACCEPTED_COUNT_SQL } from './acceptedCount.js';
import { buildBoardQuery } from './boardQuery.js';
import { DISTANCE_KM_SQL } from './distance.js';
import { buildCertificationsSql, checkQualification } from './qualification.js';
import { SUMMARY_COLUMNS_SQL, serializeOpportunitySummary } from './serializeOpportunity.js';

function serializeBoardItem(row, certifications) {
  // V8 runs Object.assign several times faster here than an object spread.
  return Object.assign(serializeOpportunitySummary(row), {
    company: row.company,
    openingCount: row.positionsNeeded - row.acceptedCount,
    distanceKm: row.distanceKm,
    qualification: checkQualification(certifications, row),
    application: row.application,
  });
}

/** Lists the open opportunities that have not ended, in one statement. */
export async function listBoard({ database, clock }, viewerId, query) {
  const page = buildBoardQuery(query, clock.now());
  const distanceSql = query.lat === undefined ? 'null' : `round(${DISTANCE_KM_SQL} * 10) / 10`;

  const { rows } = await database.raw(
    `select ${SUMMARY_COLUMNS_SQL}, last_date, sort_value, :company ,
       ${distanceSql} as distance_km,
       ${ACCEPTED_COUNT_SQL} as accepted_count,
       case when row_number() over (order by sort_value, opportunities.id) = 1
         then ${buildCertificationsSql(':viewerId')} end as certifications,
       (select json_build_object('type', type, 'status', status) from applications
        where opportunity_id = opportunities.id and user_id = :viewerId) as application
     from (${page.sql}) opportunities
     join companies on companies.id = opportunities.company_id
     order by sort_value, opportunities.id
     limit :rowCount`,
    { ...page.bindings, viewerId, company: selectCompanySummary(database) },
  );

  const { items, nextCursor } = buildPage(rows, query.limit, 'sortValue');
  // Only the first row carries the viewer's certifications, so that they are parsed once.
  const certifications = rows[0]?.certifications;
  return { items: items.map((row) => serializeBoardItem(row, certifications)), nextCursor };
}
