/** In the order of the live list, which starts with those that need the admin's attention. */
export const MEMBER_STATUSES = ['sent', 'accepted', 'released', 'declined', 'expired', 'cancelled'];

/** A released member's offer stays accepted, but no longer fills a position. */
export function getMemberStatus({ status, releasedAt }) {
  return status === 'accepted' && releasedAt ? 'released' : status;
}

export function isUnseen(offer) {
  return offer.status === 'sent' && !offer.seenAt;
}

const getStatusIndex = (offer) => MEMBER_STATUSES.indexOf(getMemberStatus(offer));

export function sortMemberOffers(offers) {
  return [...offers].sort(
    (first, second) =>
      getStatusIndex(first) - getStatusIndex(second) ||
      isUnseen(second) - isUnseen(first) ||
      first.user.displayName.localeCompare(second.user.displayName),
  );
}
