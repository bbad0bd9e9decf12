import { apiClient } from './apiClient';

/** @typedef {import('./apiTypes').components['schemas']['Offer']} Offer */
/** @typedef {import('./apiTypes').components['schemas']['MemberOffer']} MemberOffer */
/** @typedef {import('./apiTypes').components['schemas']['Candidate']} Candidate */

/** Returns the first page with the items of every page, for screens that count and sort them. */
async function fetchAllPages(path, cursor) {
  const page = await apiClient.get(path, { params: { cursor } });
  if (!page.nextCursor) return page;

  const rest = await fetchAllPages(path, page.nextCursor);
  return { ...page, items: [...page.items, ...rest.items], nextCursor: null };
}

/** @returns {Promise<Offer>} */
export function getOffer(offerId) {
  return apiClient.get(`/offers/${offerId}`);
}

/** @returns {Promise<{ items: Offer[] }>} */
export function listPendingOffers() {
  return fetchAllPages('/me/offers');
}

export function markOfferSeen(offerId) {
  return apiClient.post(`/offers/${offerId}/seen`);
}

/**
 * The server may have stored an answer whose response was lost, so after a timeout or a 5xx this
 * reads the offer, and rejects only when it still waits for an answer.
 *
 * @param {'accept' | 'decline'} answer
 * @returns {Promise<Offer>}
 */
export async function answerOffer(offerId, answer) {
  try {
    return await apiClient.post(`/offers/${offerId}/${answer}`);
  } catch (error) {
    if (!error.isTransient) throw error;
    const offer = await getOffer(offerId);
    if (offer.status === 'sent') throw error;
    return offer;
  }
}

/** @returns {Promise<Offer>} */
export function withdrawOffer(offerId, { reason }) {
  return apiClient.post(`/offers/${offerId}/withdraw`, { reason });
}

/** @returns {Promise<{ items: Candidate[] }>} */
export function listCandidates(opportunityId) {
  return fetchAllPages(`/opportunities/${opportunityId}/candidates`);
}

/** @returns {Promise<{ opportunity: object, openings: object[], items: MemberOffer[] }>} */
export function listOpportunityOffers(opportunityId) {
  return fetchAllPages(`/opportunities/${opportunityId}/offers`);
}

/** @returns {Promise<{ items: MemberOffer[] }>} */
export function sendOffers(opportunityId, body) {
  return apiClient.post(`/opportunities/${opportunityId}/offers`, body);
}

/** @returns {Promise<MemberOffer>} */
export function cancelOffer(offerId) {
  return apiClient.post(`/offers/${offerId}/cancel`);
}

/** @returns {Promise<MemberOffer>} */
export function recordOfferAnswer({ offerId, status }) {
  return apiClient.post(`/offers/${offerId}/recorded-answer`, { status });
}
