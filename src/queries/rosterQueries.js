import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  approveJoinRequest,
  disableJoinCode,
  getJoinCode,
  getRosterMember,
  importRoster,
  inviteWorker,
  listRoster,
  rotateJoinCode,
} from '../services/rosterService';
import { getToday } from '../utils/dates';
import { findListItem } from './findListItem';
import { getListPollInterval } from './getListPollInterval';

// Each poll requests every loaded page, so one page holds a typical roster.
const PAGE_SIZE = 100;

const rosterKeys = {
  lists: ['roster'],
  list: (companyId, filters) => ['roster', companyId, filters],
  member: (membershipId) => ['rosterMember', membershipId],
  joinCode: (companyId) => ['joinCode', companyId],
};

/** @param {{ search?, status?, certification?, range? }} filters `range` defaults to today. */
export function useRoster(companyId, filters, options) {
  const { search, status, certification, range } = filters;
  return useApiList({
    queryKey: rosterKeys.list(companyId, filters),
    fetchPage: (cursor) =>
      listRoster(companyId, {
        search,
        status,
        certification,
        from: range?.firstDate ?? getToday(),
        to: range?.lastDate,
        limit: PAGE_SIZE,
        cursor,
      }),
    // The previous rows stay while a search is typed; other filters would show wrong rows.
    placeholderData: (previousData) => (search ? previousData : undefined),
    meta: { isTransient: Boolean(search) },
    ...options,
  });
}

export function useLiveRoster(companyId, filters) {
  return useRoster(companyId, filters, { refetchInterval: getListPollInterval });
}

/** Until the detail arrives, `data` is the member's row from a cached roster. */
export function useRosterMember(membershipId) {
  const queryClient = useQueryClient();
  return useApiQuery({
    queryKey: rosterKeys.member(membershipId),
    queryFn: () => getRosterMember(membershipId),
    initialData: () => findListItem(queryClient, rosterKeys.lists, membershipId),
    initialDataUpdatedAt: 0,
  });
}

export function useInviteWorker(companyId, options) {
  return useApiMutation({ mutationFn: (invitee) => inviteWorker(companyId, invitee), ...options });
}

export function useApproveJoinRequest(options) {
  return useApiMutation({ mutationFn: approveJoinRequest, ...options });
}

export function usePreviewImport(companyId, options) {
  return useApiMutation({
    mutationFn: (source) => importRoster(companyId, source, false),
    ...options,
  });
}

export function useConfirmImport(companyId, options) {
  return useApiMutation({
    mutationFn: (source) => importRoster(companyId, source, true),
    ...options,
  });
}

export function useJoinCode(companyId) {
  return useApiQuery({
    queryKey: rosterKeys.joinCode(companyId),
    queryFn: () => getJoinCode(companyId),
  });
}

/** `mutate(true)` creates a new code and `mutate(false)` switches the code off. */
export function useSetJoinCode(companyId, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (isEnabled) => (isEnabled ? rotateJoinCode : disableJoinCode)(companyId),
    updateCache: (joinCode) => queryClient.setQueryData(rosterKeys.joinCode(companyId), joinCode),
    ...options,
  });
}
