import { useApiMutation } from '../hooks/useApiMutation';
import { useApiQuery } from '../hooks/useApiQuery';
import { createCallout, createProposal, getCalloutDefaults } from '../services/calloutService';

const calloutKeys = {
  defaults: (companyId) => ['calloutDefaults', companyId],
  proposal: (companyId, input) => ['calloutProposal', companyId, input],
};

export function useCalloutDefaults(companyId) {
  return useApiQuery({
    queryKey: calloutKeys.defaults(companyId),
    queryFn: () => getCalloutDefaults(companyId),
    meta: { isPinned: true },
  });
}

/** Waits for `input.location`, which decides the time zone of the dates. */
export function useProposal(companyId, input) {
  return useApiQuery({
    queryKey: calloutKeys.proposal(companyId, input),
    queryFn: () => createProposal(companyId, input),
    enabled: Boolean(input.location) && input.positions.length > 0,
    meta: { isTransient: true },
  });
}

export function useCreateCallout(options) {
  return useApiMutation({ mutationFn: createCallout, ...options });
}
