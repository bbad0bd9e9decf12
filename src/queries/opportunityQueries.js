import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  createOpportunity,
  deleteOpportunity,
  getOpportunity,
  getTimeZone,
  listCompanyOpportunities,
  listOpportunities,
  updateOpportunity,
} from '../services/opportunityService';
import { findListItem } from './findListItem';

export const opportunityKeys = {
  lists: ['opportunities', 'list'],
  board: (filters, originSource) => [
    ...opportunityKeys.lists,
    'board',
    filters,
    originSource ?? 'none',
  ],
  company: (companyId, status) => [...opportunityKeys.lists, 'company', companyId, status],
  detail: (opportunityId) => ['opportunities', 'detail', opportunityId],
  timeZone: (location) => ['timeZone', location?.lat, location?.lng],
};

/** Radius and sort need a `point` to measure from. */
function buildBoardParams({ radiusKm, sort, ...filters }, point) {
  return point ? { ...filters, ...point, radiusKm, sort } : filters;
}

/**
 * Lists open opportunities. `filters` are query parameters of GET /opportunities. The key holds
 * only the source of `origin` (see useOrigin), so the cached list survives a move.
 */
export function useOpportunityBoard(filters, origin = {}) {
  const isSearch = Boolean(filters.search);
  // When the phone gets no position fix, the list of its last position stays until the next read.
  const deviceState = useQueryClient().getQueryState(opportunityKeys.board(filters, 'device'));
  return useApiList({
    queryKey: opportunityKeys.board(filters, origin.source),
    fetchPage: (cursor) =>
      listOpportunities({ ...buildBoardParams(filters, origin.point), cursor }),
    enabled: !origin.isPending,
    initialData: deviceState?.data,
    initialDataUpdatedAt: deviceState?.dataUpdatedAt,
    placeholderData: isSearch ? keepPreviousData : undefined,
    meta: { isTransient: isSearch },
  });
}

export function useCompanyOpportunities(companyId, status) {
  return useApiList({
    queryKey: opportunityKeys.company(companyId, status),
    fetchPage: (cursor) => listCompanyOpportunities(companyId, { status, cursor }),
  });
}

/** While `isPlaceholderData`, `data` is a list item: it lacks the report details and viewer fields. */
export function useOpportunity(opportunityId, options) {
  const queryClient = useQueryClient();
  return useApiQuery({
    queryKey: opportunityKeys.detail(opportunityId),
    queryFn: () => getOpportunity(opportunityId),
    placeholderData: () => findListItem(queryClient, opportunityKeys.lists, opportunityId),
    ...options,
  });
}

function buildTimeZoneQuery(location) {
  return {
    queryKey: opportunityKeys.timeZone(location),
    queryFn: () => getTimeZone(location),
    staleTime: Infinity,
    // The location can be the phone's own position.
    meta: { isTransient: true },
  };
}

/** A query whose `data` is the IANA zone at `location`. It is idle while `location` is null. */
export function useTimeZone(location) {
  return useApiQuery({ ...buildTimeZoneQuery(location), enabled: Boolean(location) });
}

/** Returns `findTimeZone(location)`, which resolves from the cache when it can. */
export function useTimeZoneLookup() {
  const queryClient = useQueryClient();
  return (location) => queryClient.ensureQueryData(buildTimeZoneQuery(location));
}

/**
 * Updates `opportunityId`, or creates an opportunity when that is undefined. `buildInput` converts
 * the variables of `mutate` to the request body and may be asynchronous.
 */
export function useSaveOpportunity(opportunityId, { buildInput = (input) => input, ...options }) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async (variables) => {
      const input = await buildInput(variables);
      return opportunityId ? updateOpportunity(opportunityId, input) : createOpportunity(input);
    },
    updateCache: (saved) => queryClient.setQueryData(opportunityKeys.detail(saved.id), saved),
    ...options,
  });
}

export function useDeleteOpportunity(opportunityId, options) {
  return useApiMutation({ mutationFn: () => deleteOpportunity(opportunityId), ...options });
}
