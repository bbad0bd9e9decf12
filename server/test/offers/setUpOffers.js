import { times } from 'lodash-es';
import { setUpServer } from '../support/setUpServer.js';

/** Extends setUpServer with the factories and queries that the offer tests share. */
export function setUpOffers() {
  const helpers = setUpServer();
  const { server, createCompany, createMember, createUrgentOpportunity, createOffer } = helpers;
  const getRow = (table, { id }) => server.context.database(table).where({ id }).first();

  function createMembers(company, memberCount, overrides) {
    return Promise.all(times(memberCount, () => createMember(company, overrides)));
  }

  /** Returns a company, an urgent opportunity with `overrides`, and members without offers. */
  async function createUnsentCallout({ memberCount = 1, certifications, ...overrides } = {}) {
    const company = await createCompany();
    const opportunity = await createUrgentOpportunity(company, overrides);
    const members = await createMembers(company, memberCount, { certifications });
    return { company, admin: company.owner, opportunity, members, member: members[0] };
  }

  /** Like createUnsentCallout, with `offers[index]` sent to `members[index]`. */
  async function createCallout({ offer: offerOverrides, ...options } = {}) {
    const callout = await createUnsentCallout(options);
    const offers = await Promise.all(
      callout.members.map((member) => createOffer(callout.opportunity, member, offerOverrides)),
    );
    return { ...callout, offers, offer: offers[0] };
  }

  /** Adds `member` to a second company, which has sent them an offer for `terms`. */
  async function createCompetingOffer(member, terms, offerOverrides) {
    const company = await createCompany({ name: 'Cascade Wildland' });
    await helpers.createMembership(company, member);
    const opportunity = await createUrgentOpportunity(company, { title: 'Elk Fire', ...terms });
    return { company, opportunity, offer: await createOffer(opportunity, member, offerOverrides) };
  }

  async function countBackfillJobs(opportunity) {
    const { rows } = await server.context.database.raw(
      `select count(*) from graphile_worker._private_jobs where payload->>'opportunityId' = ?`,
      [opportunity.id],
    );
    return rows[0].count;
  }

  return {
    ...helpers,
    createMembers,
    createUnsentCallout,
    createCallout,
    createCompetingOffer,
    countBackfillJobs,
    getOfferRow: (offer) => getRow('offers', offer),
    getOpportunityRow: (opportunity) => getRow('opportunities', opportunity),
  };
}

export const acceptOffer = (member, offer) => member.api.post(`/offers/${offer.id}/accept`);
export const declineOffer = (member, offer) => member.api.post(`/offers/${offer.id}/decline`);
export const withdrawOffer = (member, offer, body) =>
  member.api.post(`/offers/${offer.id}/withdraw`, body);
