import { min } from 'date-fns';
import { fetchPage } from '../../database/fetchPage.js';
import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { listCertifications } from '../certifications/listCertifications.js';
import { selectCompanySummary } from '../companies/summary.js';
import { getOpportunityRow } from '../opportunities/access.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';
import { selectUserSummary } from '../users/summary.js';
import { getContact } from './contacts.js';
import { selectIncidentHeading } from './incidentHeading.js';
import { listMessages } from './messages.js';
import { sortByPosition } from './sortByPosition.js';
import { queryActiveAssignments, selectAssignmentFields } from './stages.js';

/** Makes the rows of a query on `offers` AssignmentSummary records. */
export function selectAssignmentSummaries(context, offerQuery) {
  const { database } = context;
  return offerQuery
    .join('opportunities', 'opportunities.id', 'offers.opportunityId')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .select(
      ...selectAssignmentFields(context),
      ...selectIncidentHeading(database),
      selectCompanySummary(database),
    );
}

export function listOwnAssignments(context, userId, page) {
  const query = queryActiveAssignments(context).where('offers.userId', userId);
  return fetchPage(selectAssignmentSummaries(context, query), page, {
    sortColumn: 'offers.startsAt',
    idColumn: 'offers.id',
    sortField: 'startsAt',
    direction: 'asc',
  });
}

/** Returns the AssignmentSummary of an offer that `userId` accepted, also after a cancellation. */
export async function getOwnAssignmentSummary(context, userId, offerId) {
  const query = context
    .database('offers')
    .where('offers.id', offerId)
    .whereRaw(
      `(offers.status = 'accepted'
        or offers.status = 'cancelled' and offers.answered_at is not null)`,
    );
  const assignment = await selectAssignmentSummaries(context, query).first();
  if (!assignment) throw createNotFoundError('assignment', offerId);
  if (assignment.userId !== userId) {
    throw createForbiddenError(`assignment ${offerId} belongs to another user`);
  }
  return assignment;
}

/** Lists the others who are on the crew now, or who were on it when `assignment` ended. */
async function listCrewMates({ database, clock }, assignment, opportunity) {
  const crewMates = await database('offers')
    .join('users', 'users.id', 'offers.userId')
    .where({ opportunityId: opportunity.id, status: 'accepted' })
    .whereNot('offers.id', assignment.id)
    .where('offers.endsAt', '>=', min([clock.now(), assignment.endsAt]))
    .orderBy('offers.id')
    .select('positionCode', selectUserSummary(database));
  return sortByPosition(crewMates, opportunity, ({ user }) => user.displayName);
}

export async function getAssignment(context, userId, offerId) {
  const summary = await getOwnAssignmentSummary(context, userId, offerId);
  const opportunity = await getOpportunityRow(context, summary.opportunityId);
  const assignment = {
    ...summary,
    opportunity: serializeOpportunity(opportunity, { includeReportDetails: true }),
    certifications: await listCertifications(
      context,
      { userId },
      { viewerId: userId, includeFiles: true },
    ),
  };
  if (summary.stage === 'cancelled') {
    return { ...assignment, contact: null, crewMates: [], messages: [] };
  }
  return {
    ...assignment,
    contact: await getContact(context, opportunity),
    crewMates: await listCrewMates(context, summary, opportunity),
    messages: await listMessages(context, opportunity.id, { until: summary.endsAt }),
  };
}
