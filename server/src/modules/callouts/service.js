import { pick, sumBy } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { listCrewMemberIds } from '../crews/access.js';
import { listCandidates, serializeCandidate } from '../offers/candidates.js';
import { offerColumnFields } from '../offers/schemas.js';
import { sendOffers } from '../offers/sendOffers.js';
import { getTimeZone } from '../opportunities/getTimeZone.js';
import { serializeOpportunity } from '../opportunities/serializeOpportunity.js';
import { createOpportunity } from '../opportunities/service.js';
import { validateTerms } from '../opportunities/terms.js';
import { proposeMembers } from './proposeMembers.js';

/** Proposes members for terms that are not stored yet. It writes nothing. */
export async function createProposal(context, adminId, companyId, input) {
  await requireCompanyAdmin(context, companyId, adminId);
  const terms = {
    ...input,
    companyId,
    positionsNeeded: sumBy(input.positions, 'count'),
    timeZone: getTimeZone(input.location),
  };
  await validateTerms(context, terms);

  const candidates = await listCandidates(context, terms);
  const crewMemberIds = await listCrewMemberIds(context, terms);
  return {
    timeZone: terms.timeZone,
    positions: proposeMembers(candidates, terms.positions, crewMemberIds),
    candidates: candidates.map(serializeCandidate),
    crewMemberIds,
  };
}

/** Creates an urgent opportunity and its offers, or neither. A retry returns the first result. */
export function createCallout(outerContext, adminId, { offers, windowMinutes, ...terms }) {
  return runTransaction(outerContext, async (context) => {
    const opportunity = await createOpportunity(
      context,
      adminId,
      { ...terms, urgent: true, offerWindowMinutes: windowMinutes },
      { notifiesRoster: false },
    );
    const offerRows = opportunity.isRetry
      ? await context.database('offers').where({ opportunityId: opportunity.id })
      : await sendOffers(context, opportunity, { offers, windowMinutes });

    return {
      ...serializeOpportunity(opportunity, { includeReportDetails: true }),
      offers: offerRows.map((row) => pick(row, Object.keys(offerColumnFields))),
    };
  });
}
