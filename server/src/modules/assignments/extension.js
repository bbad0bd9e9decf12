import { compact, partition } from 'lodash-es';
import { ApiError } from '../../http/ApiError.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { cancelConflictingOffers } from '../offers/cancelOffers.js';
import { buildCommitmentsSql } from '../offers/commitments.js';
import { evaluateEligibility } from '../offers/eligibility.js';
import { lockOffers } from '../offers/lockOffers.js';
import { notifyOfferHolders } from '../offers/notifyOfferHolders.js';
import { getAdministeredOpportunity } from '../opportunities/access.js';
import { getDateRange, getLocalDate } from '../opportunities/dates.js';
import { buildCertificationsSql } from '../opportunities/qualification.js';
import { selectUserSummary } from '../users/summary.js';
import { getIncidentTitle } from './incidentHeading.js';
import { requireActiveAssignments } from './requireActiveAssignments.js';
import { sortByPosition } from './sortByPosition.js';
import { queryActiveAssignments } from './stages.js';

/** The current end is allowed: it extends a member who could not stay before and now can. */
function requireLaterEnd(opportunity, endsAt) {
  if (endsAt >= opportunity.endsAt) return;

  const message = `must not be before the current end, ${opportunity.endsAt.toISOString()}`;
  throw new ApiError(400, 'extension_too_early', `endsAt ${message}`, {
    fields: { endsAt: message },
  });
}

/** Lists each active member whose assignment ends before `endsAt`, and whether they can stay. */
async function evaluateExtension(context, opportunity, endsAt) {
  const { database } = context;
  const assignments = await queryActiveAssignments(context)
    .join('users', 'users.id', 'offers.userId')
    .where({ opportunityId: opportunity.id })
    .where('offers.endsAt', '<', endsAt)
    .select(
      'offers.id as offerId',
      'offers.endsAt',
      'positionCode',
      selectUserSummary(database),
      database.raw(`${buildCertificationsSql('users.id')} as certifications`),
      database.raw(`${buildCommitmentsSql('tstzrange(offers.ends_at, :endsAt)')} as commitments`, {
        companyId: opportunity.companyId,
        opportunityId: opportunity.id,
        endsAt,
      }),
    );

  const dateRange = getDateRange({ ...opportunity, endsAt });

  return assignments.map(({ certifications, commitments, ...assignment }) => {
    const { eligible, reasons } = evaluateEligibility(
      { certifications, commitments },
      {
        ...dateRange,
        requiredCerts: opportunity.requiredCerts,
        positionCodes: compact([assignment.positionCode]),
      },
    );
    return { ...assignment, canStay: eligible, reasons };
  });
}

export async function previewExtension(context, adminId, opportunityId, { endsAt }) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId);
  requireLaterEnd(opportunity, endsAt);
  const members = await evaluateExtension(context, opportunity, endsAt);
  return { members: sortByPosition(members, opportunity, ({ user }) => user.displayName) };
}

function notifyMembers(context, opportunity, event, members) {
  return createNotifications(
    context,
    members.map(({ offerId, user, endsAt }) => ({
      userId: user.id,
      event,
      targetId: offerId,
      params: {
        title: getIncidentTitle(opportunity),
        endDate: getLocalDate(endsAt, opportunity.timeZone),
      },
    })),
  );
}

/** Moves the end of the offers that are still open, and returns them. */
function extendPendingOffers({ database, clock }, opportunityId, endsAt) {
  return database('offers')
    .where({ opportunityId, status: 'sent' })
    .where('expiresAt', '>', clock.now())
    .where('endsAt', '<', endsAt)
    .update({ endsAt })
    .returning(['id', 'userId']);
}

/** Moves the end of the opportunity and of everyone who can stay. The others keep their end. */
export async function extendIncident(context, opportunity, { endsAt }) {
  const { database } = context;
  requireLaterEnd(opportunity, endsAt);
  const assignments = await requireActiveAssignments(context, opportunity);
  const crewUserIds = assignments.map(({ userId }) => userId);
  await lockOffers(context, { opportunityIds: [opportunity.id], userIds: crewUserIds });

  const members = await evaluateExtension(context, opportunity, endsAt);
  const [stayingMembers, leavingMembers] = partition(members, 'canStay');
  const stayingOfferIds = stayingMembers.map(({ offerId }) => offerId);
  await database('opportunities').where({ id: opportunity.id }).update({ endsAt });
  await database('offers').whereIn('id', stayingOfferIds).update({ endsAt });
  const pendingOffers = await extendPendingOffers(context, opportunity.id, endsAt);
  await cancelConflictingOffers(context, {
    userIds: [...crewUserIds, ...pendingOffers.map(({ userId }) => userId)],
  });

  const extendedMembers = stayingMembers.map((member) => ({ ...member, endsAt }));
  await notifyMembers(context, opportunity, 'assignmentExtended', extendedMembers);
  await notifyOfferHolders(context, 'offerChanged', pendingOffers);
  if (endsAt > opportunity.endsAt) {
    await notifyMembers(context, opportunity, 'assignmentNotExtended', leavingMembers);
  }
}
