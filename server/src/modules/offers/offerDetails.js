import { keyBy, pick } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { selectCompanySummary } from '../companies/summary.js';
import { buildFillsOpeningCondition } from '../opportunities/acceptedCount.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';
import { selectUserSummary } from '../users/summary.js';
import { listOfferPositions } from './filling.js';
import { buildOverlapCondition, getOfferStatus } from './offerState.js';
import { offerColumnFields } from './schemas.js';

const ACCEPTED_COUNT_COLUMN = `(
  select count(*) from offers accepted
  join opportunities on opportunities.id = accepted.opportunity_id
  where accepted.opportunity_id = offers.opportunity_id
    and ${buildFillsOpeningCondition('accepted')}
    and accepted.position_code is not distinct from offers.position_code
) as accepted_count`;

const OVERLAPPING_OFFERS_COLUMN = `(
  select coalesce(json_agg(json_build_object(
    'id', other.id, 'title', other_opportunity.title, 'companyName', other_company.name
  ) order by other.sent_at, other.id), '[]')
  from offers other
  join opportunities other_opportunity on other_opportunity.id = other.opportunity_id
  join companies other_company on other_company.id = other_opportunity.company_id
  where offers.status = 'sent' and other.user_id = offers.user_id and other.id <> offers.id
    and other.status = 'sent' and other.expires_at > ?
    and ${buildOverlapCondition('other', 'offers')}
) as overlapping_offers`;

/** Selects `offers` rows with the `recorder` of an answer given by phone. */
export function selectOffers(database) {
  return database('offers')
    .leftJoin('users as recorders', 'recorders.id', 'offers.recordedBy')
    .select('offers.*', selectUserSummary(database, { table: 'recorders', field: 'recorder' }));
}

export function serializeOffer(row, now) {
  const columns = pick(row, Object.keys(offerColumnFields));
  return { ...columns, status: getOfferStatus(row, now), recorder: row.recorder };
}

function selectOfferDetails({ database, clock }) {
  return selectOffers(database).select(
    database.raw(ACCEPTED_COUNT_COLUMN),
    database.raw(OVERLAPPING_OFFERS_COLUMN, [clock.now()]),
  );
}

async function buildOfferDetails({ database, clock }, rows) {
  if (rows.length === 0) return [];

  const opportunityIds = rows.map((row) => row.opportunityId);
  const opportunities = await database('opportunities')
    .join('companies', 'companies.id', 'opportunities.companyId')
    .whereIn('opportunities.id', opportunityIds)
    .select('opportunities.*', selectCompanySummary(database));
  const opportunityById = keyBy(opportunities, 'id');

  // A company that was deleted between the two statements has no opportunity row.
  return rows
    .filter((row) => row.opportunityId in opportunityById)
    .map((row) => {
      const opportunity = opportunityById[row.opportunityId];
      const position = listOfferPositions(opportunity).find(
        ({ code }) => code === row.positionCode,
      );
      const neededCount = position?.count ?? 0;
      return {
        ...serializeOffer(row, clock.now()),
        company: opportunity.company,
        opportunity: serializeOpportunity(opportunity, { includeReportDetails: true }),
        pay: position?.pay ?? opportunity.pay,
        neededCount,
        openCount: Math.max(neededCount - row.acceptedCount, 0),
        overlappingOffers: row.overlappingOffers,
      };
    });
}

/** Returns each offer as its own worker sees it. It does not check access. */
export async function listOfferDetails(context, offerIds) {
  const rows = await selectOfferDetails(context).whereIn('offers.id', offerIds);
  return buildOfferDetails(context, rows);
}

/** Returns an offer to its worker or to an admin of its company. */
export async function getOffer(context, offerId, viewerId) {
  const [offer] = await listOfferDetails(context, [offerId]);
  if (!offer) throw createNotFoundError('offer', offerId);
  if (offer.userId === viewerId) return offer;

  await requireCompanyAdmin(context, offer.company.id, viewerId);
  return { ...offer, overlappingOffers: [] };
}

/** Lists the offers that wait for an answer from `userId`, the first to expire first. */
export async function fetchPendingOfferPage(context, userId, page) {
  const query = selectOfferDetails(context)
    .where({ 'offers.userId': userId, 'offers.status': 'sent' })
    .where('offers.expiresAt', '>', context.clock.now());
  const { items, nextCursor } = await fetchPage(query, page, {
    sortColumn: 'offers.expiresAt',
    idColumn: 'offers.id',
    sortField: 'expiresAt',
    direction: 'asc',
  });
  return { items: await buildOfferDetails(context, items), nextCursor };
}
