import { useEffect } from 'react';
import { markOfferSeen } from '../../../services/offerService';
import { selectIsOffline, useConnectionStore } from '../../../store/connectionStore';

/** Tells the company that the worker opened a pending `offer`, once there is a connection. */
export function useMarkOfferSeen(offer) {
  const isOffline = useConnectionStore(selectIsOffline);
  const unseenOfferId = offer?.status === 'sent' && !offer.seenAt ? offer.id : null;

  useEffect(() => {
    // The worker did not ask for this request, and answering marks the offer seen as well.
    if (unseenOfferId && !isOffline) markOfferSeen(unseenOfferId).catch(() => {});
  }, [unseenOfferId, isOffline]);
}
