import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  createGearItem,
  getGearItem,
  issueGear,
  listCompanyGear,
  listHeldGear,
  returnGearItem,
  updateGearItem,
} from '../services/gearService';
import { findListItem } from './findListItem';

const gearKeys = {
  lists: ['gear', 'list'],
  list: (companyId, filters) => ['gear', 'list', companyId, filters],
  item: (gearItemId) => ['gear', 'item', gearItemId],
  held: ['gear', 'held'],
};

export function useCompanyGear(companyId, { filter, search }) {
  const filters = { filter, search: search || undefined };
  return useApiList({
    queryKey: gearKeys.list(companyId, filters),
    fetchPage: (cursor) => listCompanyGear(companyId, { ...filters, cursor }),
    placeholderData: search ? keepPreviousData : undefined,
    meta: { isTransient: Boolean(search) },
  });
}

export function useHeldGear() {
  return useApiList({ queryKey: gearKeys.held, fetchPage: listHeldGear });
}

/** Until the detail arrives, `data` is the item from a cached list, with an empty history. */
export function useGearItem(gearItemId) {
  const queryClient = useQueryClient();
  return useApiQuery({
    queryKey: gearKeys.item(gearItemId),
    queryFn: () => getGearItem(gearItemId),
    placeholderData: () => {
      const item = findListItem(queryClient, gearKeys.lists, gearItemId);
      return item && { ...item, history: [] };
    },
  });
}

function useGearItemMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (item) => queryClient.setQueryData(gearKeys.item(item.id), item),
    ...options,
  });
}

export function useCreateGearItem(companyId, options) {
  return useGearItemMutation((item) => createGearItem(companyId, item), options);
}

export function useUpdateGearItem(gearItemId, options) {
  return useGearItemMutation((changes) => updateGearItem(gearItemId, changes), options);
}

export function useReturnGearItem(gearItemId, options) {
  return useGearItemMutation((condition) => returnGearItem(gearItemId, condition), options);
}

export function useIssueGear(companyId, options) {
  return useApiMutation({ mutationFn: (issue) => issueGear(companyId, issue), ...options });
}
