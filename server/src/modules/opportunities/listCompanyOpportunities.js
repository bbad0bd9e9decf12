import { fetchPage } from '../../database/fetchPage.js';
import { PENDING_APPLICATION_COUNT_SQL } from '../applications/pendingCount.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { selectCompanySummary } from '../companies/summary.js';
import { ACCEPTED_COUNT_SQL } from './acceptedCount.js';
import { serializeOpportunitySummary } from './serializeOpportunity.js';

function serializeCompanyListItem(row) {
  return {
    ...serializeOpportunitySummary(row),
    company: row.company,
    openingCount: row.positionsNeeded - row.acceptedCount,
    pendingApplicationCount: row.pendingApplicationCount,
  };
}

/** Lists a company's opportunities for its admins: closed ones latest first, others soonest first. */
export async function listCompanyOpportunities(context, userId, companyId, { status, ...page }) {
  const { database } = context;
  await requireCompanyAdmin(context, companyId, userId);

  const query = database('opportunities')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .where({ companyId, ...(status && { status }) })
    .select(
      'opportunities.*',
      selectCompanySummary(database),
      database.raw(`${ACCEPTED_COUNT_SQL} as accepted_count`),
      database.raw(`${PENDING_APPLICATION_COUNT_SQL} as pending_application_count`),
    );
  const { items, nextCursor } = await fetchPage(query, page, {
    sortColumn: 'startsAt',
    idColumn: 'opportunities.id',
    sortField: 'startsAt',
    direction: status === 'closed' ? 'desc' : 'asc',
  });
  return { items: items.map(serializeCompanyListItem), nextCursor };
}
