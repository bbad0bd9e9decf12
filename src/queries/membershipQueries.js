import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  acceptInvite,
  createJoinRequest,
  declineInvite,
  endMembership,
  getCompanyByJoinCode,
  listMemberships,
  updateMembership,
} from '../services/membershipService';
import { getListPollInterval } from './getListPollInterval';
import { mapListItems } from './mapListItems';

const membershipKeys = {
  list: ['memberships'],
  joinCodeCompany: (code) => ['joinCodeCompany', code],
};

export function useMemberships() {
  return useApiList({
    queryKey: membershipKeys.list,
    fetchPage: (cursor) => listMemberships({ cursor }),
    refetchInterval: getListPollInterval,
    meta: { isPinned: true },
  });
}

/** Each lookup counts toward the limit on guessing codes, so a result is never refetched. */
export function useJoinCodeCompany(code) {
  return useApiQuery({
    queryKey: membershipKeys.joinCodeCompany(code),
    queryFn: () => getCompanyByJoinCode(code),
    enabled: Boolean(code),
    staleTime: 'static',
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Returns a function that replaces a cached membership, or removes it when given null. */
function useReplaceCachedMembership() {
  const queryClient = useQueryClient();
  return (membershipId, replacement) =>
    mapListItems(queryClient, membershipKeys.list, (items) =>
      items.map((item) => (item.id === membershipId ? replacement : item)).filter(Boolean),
    );
}

export function useAcceptInvite(membershipId, options) {
  const replaceMembership = useReplaceCachedMembership();
  return useApiMutation({
    mutationFn: (choices) => acceptInvite(membershipId, choices),
    updateCache: (membership) => replaceMembership(membershipId, membership),
    ...options,
  });
}

export function useDeclineInvite(membershipId, options) {
  const replaceMembership = useReplaceCachedMembership();
  return useApiMutation({
    mutationFn: () => declineInvite(membershipId),
    updateCache: () => replaceMembership(membershipId, null),
    ...options,
  });
}

export function useUpdateMembership(membershipId, options) {
  const replaceMembership = useReplaceCachedMembership();
  return useApiMutation({
    mutationFn: (choices) => updateMembership(membershipId, choices),
    updateCache: (membership) => replaceMembership(membershipId, membership),
    ...options,
  });
}

export function useEndMembership(membershipId, options) {
  return useApiMutation({ mutationFn: () => endMembership(membershipId), ...options });
}

export function useCreateJoinRequest(options) {
  return useApiMutation({ mutationFn: createJoinRequest, ...options });
}
