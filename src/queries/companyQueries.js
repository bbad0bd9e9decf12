import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import { updateAccount } from '../services/accountService';
import {
  addCompanyAdmin,
  addCompanyMedia,
  createCompany,
  deleteCompany,
  getCompany,
  listCompanyAdmins,
  removeCompanyAdmin,
  removeCompanyMedia,
  transferOwnership,
  updateCompany,
} from '../services/companyService';
import { setPreferences } from '../store/preferenceStore';
import { accountKeys, useAccount } from './accountQueries';

const companyKeys = {
  detail: (companyId) => ['companies', companyId],
  admins: (companyId) => ['companies', companyId, 'admins'],
};

function updateAccountCompanies(queryClient, updateCompanies) {
  queryClient.setQueryData(
    accountKeys.current,
    (account) => account && { ...account, companies: updateCompanies(account.companies) },
  );
}

/** Stores a company that the user administers, also in the account's list. */
function storeCompany(queryClient, company) {
  const { id, name, type, region, logoKey, role } = company;
  queryClient.setQueryData(companyKeys.detail(id), company);
  updateAccountCompanies(queryClient, (companies) =>
    [
      ...companies.filter((other) => other.id !== id),
      { id, name, type, region, logoKey, role },
    ].sort((first, second) => first.name.localeCompare(second.name)),
  );
}

function removeAccountCompany(queryClient, companyId) {
  updateAccountCompanies(queryClient, (companies) =>
    companies.filter(({ id }) => id !== companyId),
  );
}

/** A write whose response is the updated company. */
function useCompanyMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (company) => storeCompany(queryClient, company),
    ...options,
  });
}

export function useCompany(companyId) {
  return useApiQuery({
    queryKey: companyKeys.detail(companyId),
    queryFn: () => getCompany(companyId),
  });
}

/** Creates the company and makes it the active one. A `displayName` is saved to the account first. */
export function useCreateCompany(options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async ({ displayName, ...fields }) => {
      if (displayName)
        queryClient.setQueryData(accountKeys.current, await updateAccount({ displayName }));
      return createCompany(fields);
    },
    updateCache: (company) => {
      storeCompany(queryClient, company);
      setPreferences({ activeCompanyId: company.id });
    },
    ...options,
  });
}

export function useUpdateCompany(companyId, options) {
  return useCompanyMutation((changes) => updateCompany(companyId, changes), options);
}

export function useDeleteCompany(companyId, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => deleteCompany(companyId),
    updateCache: () => removeAccountCompany(queryClient, companyId),
    ...options,
  });
}

/** Returns `addMedia(fileKey)`, the last step of an upload, which shows the failure and retries. */
export function useAddCompanyMedia(companyId) {
  const queryClient = useQueryClient();
  return async (fileKey) => {
    const company = await addCompanyMedia(companyId, fileKey);
    // Returning from the picker starts a refetch, whose response would lack the new item.
    await queryClient.cancelQueries({ queryKey: companyKeys.detail(companyId), exact: true });
    storeCompany(queryClient, company);
  };
}

export function useRemoveCompanyMedia(companyId, options) {
  return useCompanyMutation((mediaId) => removeCompanyMedia(companyId, mediaId), options);
}

export function useCompanyAdmins(companyId) {
  return useApiList({
    queryKey: companyKeys.admins(companyId),
    fetchPage: (cursor) => listCompanyAdmins(companyId, cursor),
  });
}

export function useAddCompanyAdmin(companyId, options) {
  return useApiMutation({ mutationFn: (userId) => addCompanyAdmin(companyId, userId), ...options });
}

export function useRemoveCompanyAdmin(companyId, options) {
  return useApiMutation({
    mutationFn: (userId) => removeCompanyAdmin(companyId, userId),
    ...options,
  });
}

export function useStepDown(companyId, options) {
  const queryClient = useQueryClient();
  const account = useAccount();
  return useApiMutation({
    mutationFn: () => removeCompanyAdmin(companyId, account.id),
    updateCache: () => removeAccountCompany(queryClient, companyId),
    ...options,
  });
}

export function useTransferOwnership(companyId, options) {
  return useCompanyMutation((userId) => transferOwnership(companyId, userId), options);
}
