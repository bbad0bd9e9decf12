import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  deleteVerification,
  getCompanyChecklist,
  getReadiness,
  getWorkerChecklist,
  remindMembers,
  verifyCertification,
} from '../services/readinessService';
import { getToday } from '../utils/dates';

const readinessKeys = {
  list: (companyId, issueType) => ['readiness', companyId, issueType ?? 'all'],
  companyChecklist: (companyId) => ['checklist', companyId],
  workerChecklist: ['checklist', 'worker'],
};

export function useReadiness(companyId, issueType) {
  return useApiList({
    queryKey: readinessKeys.list(companyId, issueType),
    fetchPage: (cursor) => getReadiness(companyId, { issueType, today: getToday(), cursor }),
  });
}

export function useRemindMembers(companyId, options) {
  return useApiMutation({ mutationFn: () => remindMembers(companyId, getToday()), ...options });
}

/** `mutate` takes the certification id. */
export function useVerifyCertification(companyId, options) {
  return useApiMutation({ mutationFn: (id) => verifyCertification(companyId, id), ...options });
}

/** `mutate` takes the certification id. */
export function useDeleteVerification(companyId, options) {
  return useApiMutation({ mutationFn: (id) => deleteVerification(companyId, id), ...options });
}

export function useWorkerChecklist() {
  return useApiQuery({
    queryKey: readinessKeys.workerChecklist,
    queryFn: () => getWorkerChecklist(getToday()),
  });
}

export function useCompanyChecklist(companyId) {
  return useApiQuery({
    queryKey: readinessKeys.companyChecklist(companyId),
    queryFn: () => getCompanyChecklist(companyId),
  });
}
