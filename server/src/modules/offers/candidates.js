import { min, subHours } from 'date-fns';
import { pick } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { getDateRange } from '../opportunities/dates.js';
import { buildCertificationsSql } from '../opportunities/qualification.js';
import { selectUserSummary } from '../users/summary.js';
import { buildCommitmentsSql } from './commitments.js';
import { evaluateEligibility } from './eligibility.js';
import { getOfferRange } from './offerState.js';
import { candidateSchema } from './schemas.js';

const REST_HOURS = 48;
// An assignment that reaches this day earns the rest period.
const FULL_ASSIGNMENT_DAY = 14;

const MEMBER_FACTS_JOIN = `
  cross join lateral (
    select ${buildCertificationsSql('users.id')} as certifications,
      ${buildCommitmentsSql('tstzrange(:startsAt, :endsAt)')} as commitments
  ) held
  cross join lateral (
    select
      json_agg(date order by date) filter (where state = 'unavailable') as unavailable_dates,
      count(*) filter (where state = 'tentative') as tentative_date_count,
      count(*) filter (where state = 'available') as available_date_count
    from availability where user_id = users.id and date between :firstDate and :lastDate
  ) marked
  cross join lateral (
    select
      count(*) filter (
        where ends_at > :restStart and ends_at <= :now
          and ends_at - starts_at > interval '${FULL_ASSIGNMENT_DAY - 1} days'
      ) > 0 as is_resting,
      max(ends_at) filter (where ends_at <= :now) as last_assignment_ended_at
    from offers where user_id = users.id and status = 'accepted'
  ) assigned
  left join lateral (
    select case when status = 'sent' and expires_at <= :now then 'expired' else status end
      as previous_offer_status,
      released_at is not null as is_released
    from offers where user_id = users.id and opportunity_id = :opportunityId
    order by status in ('sent', 'accepted') desc, sent_at desc limit 1
  ) previous on true`;

function getRequirements(terms) {
  const startsAt = min([terms.reportAt ?? terms.startsAt, terms.startsAt]);
  return {
    ...getDateRange({ ...terms, startsAt }),
    requiredCerts: terms.requiredCerts,
    positionCodes: terms.positions.map(({ code }) => code),
  };
}

function selectMembers({ database, clock }, terms, { firstDate, lastDate, offerRange }) {
  const now = clock.now();
  const bindings = {
    ...(offerRange ?? getOfferRange(terms, now)),
    companyId: terms.companyId,
    opportunityId: terms.id ?? null,
    restStart: subHours(now, REST_HOURS),
    firstDate,
    lastDate,
    now,
  };
  return database('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .joinRaw(MEMBER_FACTS_JOIN, bindings)
    .where({ 'memberships.companyId': terms.companyId, 'memberships.status': 'active' })
    .select('users.id', 'displayName', 'yearsExperience', 'positionsOfInterest')
    .select(selectUserSummary(database), 'held.*', 'marked.*', 'assigned.*', 'previous.*');
}

function buildCandidate(member, requirements) {
  return {
    userId: member.id,
    user: member.user,
    ...evaluateEligibility(member, requirements),
    positionsOfInterest: member.positionsOfInterest,
    yearsExperience: member.yearsExperience,
    lastAssignmentEndedAt: member.lastAssignmentEndedAt,
    isCommitted: member.commitments.length > 0,
    isResting: member.isResting,
    previousOfferStatus: member.previousOfferStatus,
  };
}

/**
 * Evaluates the company's active members, or those among `userIds`, in one statement.
 *
 * @param terms An `opportunities` row, or `{ companyId, startsAt, endsAt, reportAt?, timeZone,
 *   requiredCerts, positions }` for one that is not stored yet.
 * @param options `offerRange` is the time range of an offer that was already sent.
 */
export async function listCandidates(context, terms, { userIds, offerRange } = {}) {
  const requirements = getRequirements(terms);
  const query = selectMembers(context, terms, { ...requirements, offerRange });
  query.orderBy(['displayName', 'users.id']);
  const members = await (userIds ? query.whereIn('users.id', userIds) : query);
  return members.map((member) => buildCandidate(member, requirements));
}

/** Omits `lastAssignmentEndedAt`, which can describe work for another company. */
export function serializeCandidate(candidate) {
  return pick(candidate, Object.keys(candidateSchema.shape));
}

export async function fetchCandidatePage(context, opportunity, page) {
  const requirements = getRequirements(opportunity);
  const { items, nextCursor } = await fetchPage(
    selectMembers(context, opportunity, requirements),
    page,
    { sortColumn: 'displayName', idColumn: 'users.id', sortField: 'displayName', direction: 'asc' },
  );
  const candidates = items.map((member) => buildCandidate(member, requirements));
  return { items: candidates.map(serializeCandidate), nextCursor };
}
