export const OFFER_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'cancelled'];

export function isUnseen(offer) {
  return offer.status === 'sent' && !offer.seenAt;
}

/** Returns `offers` with those that need the admin's attention first. */
export function sortMemberOffers(offers) {
  return [...offers].sort(
    (first, second) =>
      OFFER_STATUSES.indexOf(first.status) - OFFER_STATUSES.indexOf(second.status) ||
      isUnseen(second) - isUnseen(first) ||
      first.user.displayName.localeCompare(second.user.displayName),
  );
}
