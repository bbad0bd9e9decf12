import { useQueryClient } from '@tanstack/react-query';
import { areIntervalsOverlapping } from 'date-fns';
import { useApiMutation } from '../hooks/useApiMutation';
import { POLL_INTERVAL_MS, useApiQuery } from '../hooks/useApiQuery';
import {
  answerOffer,
  cancelOffer,
  getOffer,
  listCandidates,
  listOpportunityOffers,
  listPendingOffers,
  recordOfferAnswer,
  sendOffers,
  withdrawOffer,
} from '../services/offerService';
import { updateOpportunity } from '../services/opportunityService';
import { addAssignment, cancelAssignment } from './assignmentQueries';

// A new offer arrives by push; this poll covers a worker who has switched offer alerts off.
const PENDING_POLL_INTERVAL_MS = 30_000;

export const offerKeys = {
  pending: ['offers', 'pending'],
  detail: (offerId) => ['offers', 'detail', offerId],
  forOpportunity: (opportunityId) => ['offers', 'opportunity', opportunityId],
  candidates: (opportunityId) => ['offers', 'candidates', opportunityId],
};

/** Caches the user's own offer from a response or a push message, for its screen and the banner. */
export function storeOffer(queryClient, offer) {
  queryClient.setQueryData(offerKeys.detail(offer.id), offer);
  queryClient.setQueryData(offerKeys.pending, (page) => {
    if (!page) return undefined;
    const items = [...page.items.filter(({ id }) => id !== offer.id), offer]
      .filter(({ status }) => status === 'sent')
      .sort((first, second) => first.expiresAt.localeCompare(second.expiresAt));
    return { ...page, items };
  });
}

export function usePendingOffers() {
  return useApiQuery({
    queryKey: offerKeys.pending,
    queryFn: listPendingOffers,
    refetchInterval: PENDING_POLL_INTERVAL_MS,
    meta: { isPinned: true },
  });
}

export function useOffer(offerId) {
  const pendingState = useQueryClient().getQueryState(offerKeys.pending);
  return useApiQuery({
    queryKey: offerKeys.detail(offerId),
    queryFn: () => getOffer(offerId),
    initialData: () => pendingState?.data?.items.find(({ id }) => id === offerId),
    initialDataUpdatedAt: pendingState?.dataUpdatedAt,
    refetchInterval: ({ state }) => state.data?.status === 'sent' && POLL_INTERVAL_MS,
  });
}

const getInterval = ({ startsAt, endsAt }) => ({ start: startsAt, end: endsAt });

/** Repeats in the cache what the server did: accepting cancels the overlapping pending offers. */
function cancelOverlappingOffers(queryClient, acceptedOffer) {
  const pendingOffers = queryClient.getQueryData(offerKeys.pending)?.items ?? [];
  pendingOffers
    .filter((offer) => areIntervalsOverlapping(getInterval(offer), getInterval(acceptedOffer)))
    .forEach((offer) =>
      storeOffer(queryClient, {
        ...offer,
        status: 'cancelled',
        cancelReason: 'committed_elsewhere',
      }),
    );
}

/** `mutate` takes 'accept' or 'decline'. */
export function useAnswerOffer(offerId, options) {
  const queryClient = useQueryClient();

  function updateCache(offer) {
    storeOffer(queryClient, offer);
    if (offer.status !== 'accepted') return;
    cancelOverlappingOffers(queryClient, offer);
    addAssignment(queryClient, offer);
  }

  return useApiMutation({
    mutationFn: (answer) => answerOffer(offerId, answer),
    updateCache,
    ...options,
  });
}

export function useWithdrawOffer(offerId, options) {
  const queryClient = useQueryClient();

  function updateCache(offer) {
    storeOffer(queryClient, offer);
    cancelAssignment(queryClient, offerId);
  }

  return useApiMutation({
    mutationFn: (values) => withdrawOffer(offerId, values),
    updateCache,
    ...options,
  });
}

export function useCandidates(opportunityId, options) {
  return useApiQuery({
    queryKey: offerKeys.candidates(opportunityId),
    queryFn: () => listCandidates(opportunityId),
    ...options,
  });
}

export function useOpportunityOffers(opportunityId) {
  return useApiQuery({
    queryKey: offerKeys.forOpportunity(opportunityId),
    queryFn: () => listOpportunityOffers(opportunityId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** An admin's write that returns one offer, or `{ items }`, of the opportunity. */
function useMemberOfferMutation(opportunityId, mutationFn, options) {
  const queryClient = useQueryClient();

  function updateCache(result) {
    queryClient.setQueryData(offerKeys.forOpportunity(opportunityId), (page) => {
      const offers = [...page.items, ...(result.items ?? [result])];
      return { ...page, items: [...new Map(offers.map((offer) => [offer.id, offer])).values()] };
    });
  }

  return useApiMutation({ mutationFn, updateCache, ...options });
}

export function useSendOffers(opportunityId, options) {
  return useMemberOfferMutation(opportunityId, (body) => sendOffers(opportunityId, body), options);
}

export function useCancelOffer(opportunityId, options) {
  return useMemberOfferMutation(opportunityId, cancelOffer, options);
}

export function useRecordOfferAnswer(opportunityId, options) {
  return useMemberOfferMutation(opportunityId, recordOfferAnswer, options);
}

export function useSetBackfill(opportunityId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (backfill) => updateOpportunity(opportunityId, { backfill }),
    updateCache: ({ backfill }) =>
      queryClient.setQueryData(offerKeys.forOpportunity(opportunityId), (page) => ({
        ...page,
        opportunity: { ...page.opportunity, backfill },
      })),
  });
}
