import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import { createCrew, deleteCrew, getCrew, listCrews, updateCrew } from '../services/crewService';
import { getToday } from '../utils/dates';
import { getPhoneTimeZone } from '../utils/getPhoneTimeZone';
import { findListItem } from './findListItem';

// `dates` is `{ firstDate, lastDate }`, or undefined for a standard assignment that starts today.
const crewKeys = {
  lists: (dates) => ['crews', dates ?? 'today'],
  list: (companyId, dates) => [...crewKeys.lists(dates), companyId],
  detail: (crewId, dates) => ['crew', crewId, dates ?? 'today'],
};

function buildDateParams(dates) {
  return { firstDate: getToday(), ...dates, timeZone: getPhoneTimeZone() };
}

export function useCrews(companyId, dates) {
  return useApiList({
    queryKey: crewKeys.list(companyId, dates),
    fetchPage: (cursor) => listCrews(companyId, { ...buildDateParams(dates), cursor }),
    meta: { isTransient: Boolean(dates) },
  });
}

export function useCrew(crewId, dates) {
  return useApiQuery({
    queryKey: crewKeys.detail(crewId, dates),
    queryFn: () => getCrew(crewId, buildDateParams(dates)),
    enabled: Boolean(crewId),
    meta: { isTransient: Boolean(dates) },
  });
}

/** Returns the crew's item of a cached list for the same `dates`. It has no `members`. */
export function useCachedCrewSummary(crewId, dates) {
  return findListItem(useQueryClient(), crewKeys.lists(dates), crewId);
}

/** Updates the crew, or creates one without `crewId`. */
export function useSaveCrew({ companyId, crewId }, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (crew) => (crewId ? updateCrew(crewId, crew) : createCrew(companyId, crew)),
    updateCache: (crew) => queryClient.setQueryData(crewKeys.detail(crew.id), crew),
    ...options,
  });
}

export function useDeleteCrew(crewId, options) {
  return useApiMutation({ mutationFn: () => deleteCrew(crewId), ...options });
}
