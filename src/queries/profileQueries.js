import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useClientRequestId } from '../hooks/useClientRequestId';
import {
  createCertification,
  deleteCertification,
  updateCertification,
} from '../services/certificationService';
import { createEvaluation, deleteEvaluation } from '../services/evaluationService';
import { useAccount } from './accountQueries';
import { userKeys } from './userQueries';

/** Edits the cached `listName` ('certifications' or 'evaluations') of the own profile. */
function useProfileListCache(listName) {
  const queryClient = useQueryClient();
  const queryKey = userKeys.profile(useAccount().id);

  function replaceRecord(recordId, newRecords) {
    queryClient.setQueryData(queryKey, (profile) => {
      if (!profile) return undefined;
      const otherRecords = profile[listName].filter(({ id }) => id !== recordId);
      return { ...profile, [listName]: [...newRecords, ...otherRecords] };
    });
  }

  return {
    storeRecord: (record) => replaceRecord(record.id, [record]),
    removeRecord: (recordId) => replaceRecord(recordId, []),
  };
}

/** Updates `certificationId`, or creates a certification when it is undefined. */
export function useSaveCertification(certificationId, options) {
  const { storeRecord } = useProfileListCache('certifications');
  const clientRequestId = useClientRequestId();
  return useApiMutation({
    mutationFn: (input) =>
      certificationId
        ? updateCertification(certificationId, input)
        : createCertification({ ...input, clientRequestId }),
    updateCache: storeRecord,
    ...options,
  });
}

export function useDeleteCertification(options) {
  const { removeRecord } = useProfileListCache('certifications');
  return useApiMutation({
    mutationFn: deleteCertification,
    updateCache: (_result, certificationId) => removeRecord(certificationId),
    ...options,
  });
}

export function useCreateEvaluation(options) {
  const { storeRecord } = useProfileListCache('evaluations');
  const clientRequestId = useClientRequestId();
  return useApiMutation({
    mutationFn: (input) => createEvaluation({ ...input, clientRequestId }),
    updateCache: storeRecord,
    ...options,
  });
}

export function useDeleteEvaluation(options) {
  const { removeRecord } = useProfileListCache('evaluations');
  return useApiMutation({
    mutationFn: deleteEvaluation,
    updateCache: (_result, evaluationId) => removeRecord(evaluationId),
    ...options,
  });
}
