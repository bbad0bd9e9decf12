import { fetchPage } from '../../database/fetchPage.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';
import { selectPhoneForCompany } from '../users/privacy.js';
import { selectUserSummary } from '../users/summary.js';
import { countOpenings } from './filling.js';
import { selectOffers, serializeOffer } from './offerDetails.js';

function selectMemberOffers(database, opportunity) {
  return selectOffers(database)
    .join('users', 'users.id', 'offers.userId')
    .where('offers.opportunityId', opportunity.id)
    .select(selectUserSummary(database), selectPhoneForCompany(database, opportunity.companyId));
}

function serializeMemberOffer(row, now) {
  return { ...serializeOffer(row, now), user: row.user, phone: row.phone };
}

/** Returns `offers` of `opportunity` as its admins see them. It does not check access. */
export async function listMemberOffers({ database, clock }, opportunity, offers) {
  const offerIds = offers.map(({ id }) => id);
  const rows = await selectMemberOffers(database, opportunity)
    .whereIn('offers.id', offerIds)
    .orderByRaw('array_position(?, offers.id)', [offerIds]);
  return rows.map((row) => serializeMemberOffer(row, clock.now()));
}

/** Returns the progress of `opportunity` and a page of its offers, oldest first. */
export async function fetchMemberOfferPage(context, opportunity, page) {
  const { database, clock } = context;
  const { items, nextCursor } = await fetchPage(selectMemberOffers(database, opportunity), page, {
    sortColumn: 'offers.sentAt',
    idColumn: 'offers.id',
    sortField: 'sentAt',
    direction: 'asc',
  });
  return {
    opportunity: serializeOpportunity(opportunity, { includeReportDetails: true }),
    openings: await countOpenings(context, opportunity),
    items: items.map((row) => serializeMemberOffer(row, clock.now())),
    nextCursor,
  };
}
