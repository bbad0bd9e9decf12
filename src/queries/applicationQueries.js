import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList } from '../hooks/useApiQuery';
import {
  acceptApplication,
  declineApplication,
  listApplicants,
  listOwnApplications,
  submitApplication,
  updateApplication,
  withdrawApplication,
} from '../services/applicationService';
import { mapListItems } from './mapListItems';
import { opportunityKeys } from './opportunityQueries';

const applicationKeys = {
  own: ['applications', 'own'],
  applicants: (opportunityId) => ['applications', 'applicants', opportunityId],
};

export function useOwnApplications() {
  return useApiList({
    queryKey: applicationKeys.own,
    fetchPage: (cursor) => listOwnApplications({ cursor }),
  });
}

export function useApplicants(opportunityId, status) {
  return useApiList({
    queryKey: [...applicationKeys.applicants(opportunityId), status],
    fetchPage: (cursor) => listApplicants(opportunityId, { status, cursor }),
  });
}

/** A write of the viewer's own application, which Opportunity detail then shows at once. */
function useOwnApplicationMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (application) =>
      queryClient.setQueryData(
        opportunityKeys.detail(application.opportunityId),
        (opportunity) => opportunity && { ...opportunity, application },
      ),
    ...options,
  });
}

export function useSubmitApplication(opportunityId, options) {
  return useOwnApplicationMutation((input) => submitApplication(opportunityId, input), options);
}

export function useUpdateApplication(applicationId, options) {
  return useOwnApplicationMutation((changes) => updateApplication(applicationId, changes), options);
}

export function useWithdrawApplication(options) {
  return useOwnApplicationMutation(withdrawApplication, options);
}

function useAnswerMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (applicant) =>
      mapListItems(queryClient, applicationKeys.applicants(applicant.opportunityId), (items) =>
        items.map((item) => (item.id === applicant.id ? applicant : item)),
      ),
    ...options,
  });
}

export function useAcceptApplication(options) {
  return useAnswerMutation(acceptApplication, options);
}

export function useDeclineApplication(options) {
  return useAnswerMutation(declineApplication, options);
}
