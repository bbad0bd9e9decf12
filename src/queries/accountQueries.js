import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import {
  changePassword,
  deleteAccount,
  getAccount,
  updateAccount,
} from '../services/accountService';
import { usePreferenceStore } from '../store/preferenceStore';
import { endSession, useSessionStore } from '../store/sessionStore';

export const accountKeys = { current: ['account'] };

export function useAccountQuery(options) {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const initialAccount = useSessionStore((state) => state.initialAccount);
  return useQuery({
    queryKey: accountKeys.current,
    queryFn: getAccount,
    enabled: isSignedIn,
    initialData: initialAccount,
    meta: { isPinned: true },
    ...options,
  });
}

/** Returns the signed-in account. The navigator mounts signed-in screens only when it is loaded. */
export function useAccount() {
  return useAccountQuery({ refetchOnMount: false }).data;
}

/** Returns the company that the user is acting for, or null in the worker context. */
export function useActiveCompany() {
  const { companies, isWorker } = useAccount();
  const activeCompanyId = usePreferenceStore((state) => state.activeCompanyId);
  const defaultCompany = isWorker ? null : companies[0];
  return companies.find(({ id }) => id === activeCompanyId) ?? defaultCompany ?? null;
}

export function useUpdateAccount(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateAccount,
    updateCache: (account) => queryClient.setQueryData(accountKeys.current, account),
    ...options,
  });
}

export function useChangePassword(options) {
  return useApiMutation({ mutationFn: changePassword, ...options });
}

export function useDeleteAccount(options) {
  return useApiMutation({ mutationFn: deleteAccount, onSuccess: endSession, ...options });
}
