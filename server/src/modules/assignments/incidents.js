import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { getAdministeredOpportunity } from '../opportunities/access.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';
import { getContact } from './contacts.js';
import { listCrew } from './crew.js';
import { selectIncidentHeading } from './incidentHeading.js';
import { listMessages } from './messages.js';
import { queryActiveAssignments } from './stages.js';

/** Builds a query whose rows are IncidentSummary records, one for each opportunity. */
function queryIncidentSummaries(context) {
  const { database } = context;
  const counts = queryActiveAssignments(context)
    .whereColumn('offers.opportunityId', 'opportunities.id')
    .count({ assignedCount: '*', checkedInCount: 'checkedInAt' });

  return database('opportunities')
    .joinRaw('cross join lateral ? as counts', [counts])
    .select(
      'opportunities.id',
      ...selectIncidentHeading(database),
      database.raw('coalesce(opportunities.report_at, opportunities.starts_at) as starts_at'),
      'opportunities.endsAt',
      'opportunities.status',
      'opportunities.positionsNeeded',
      'assignedCount',
      'checkedInCount',
    );
}

/** Lists the opportunities that have an active crew, or that are open and have sent offers. */
export async function listActiveIncidents(context, adminId, companyId, page) {
  await requireCompanyAdmin(context, companyId, adminId);

  const query = queryIncidentSummaries(context)
    .where({ companyId })
    .where('opportunities.endsAt', '>', context.clock.now())
    .whereRaw(
      `(assigned_count > 0 or opportunities.status = 'open'
        and exists (select from offers where opportunity_id = opportunities.id))`,
    );
  return fetchPage(query, page, {
    sortColumn: 'opportunities.endsAt',
    idColumn: 'opportunities.id',
    sortField: 'endsAt',
    direction: 'desc',
  });
}

export async function getIncident(context, adminId, opportunityId) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId);
  return {
    ...(await queryIncidentSummaries(context).where('opportunities.id', opportunityId).first()),
    opportunity: serializeOpportunity(opportunity, { includeReportDetails: true }),
    contact: await getContact(context, opportunity),
    crew: await listCrew(context, opportunity),
    messages: await listMessages(context, opportunityId),
  };
}

/**
 * Runs `action(context, opportunity, input, adminId)` with the opportunity locked, and returns the
 * updated Incident.
 */
export function runIncidentAction(outerContext, { adminId, opportunityId, input }, action) {
  return runTransaction(outerContext, async (context) => {
    const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId, {
      lock: true,
    });
    await action(context, opportunity, input, adminId);
    return getIncident(context, adminId, opportunityId);
  });
}
