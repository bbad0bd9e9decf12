import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { POLL_INTERVAL_MS, useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  extendIncident,
  getIncident,
  listActiveIncidents,
  previewExtension,
  releaseAssignments,
  sendCrewMessage,
  setCheckIns,
  setIncidentContact,
} from '../services/incidentService';

const incidentKeys = {
  active: (companyId) => ['incidents', 'active', companyId],
  detail: (opportunityId) => ['incidents', 'detail', opportunityId],
  extension: (opportunityId, endsAt) => ['incidents', 'extension', opportunityId, endsAt],
};

export function useActiveIncidents(companyId) {
  return useApiList({
    queryKey: incidentKeys.active(companyId),
    fetchPage: (cursor) => listActiveIncidents(companyId, cursor),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useIncident(opportunityId) {
  return useApiQuery({
    queryKey: incidentKeys.detail(opportunityId),
    queryFn: () => getIncident(opportunityId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useExtensionPreview(opportunityId, endsAt) {
  return useQuery({
    queryKey: incidentKeys.extension(opportunityId, endsAt),
    queryFn: () => previewExtension(opportunityId, endsAt),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Returns a hook `(opportunityId, options)` for a write that responds with the incident. */
function createIncidentMutationHook(sendRequest) {
  return function useIncidentMutation(opportunityId, options) {
    const queryClient = useQueryClient();
    return useApiMutation({
      mutationFn: (body) => sendRequest(opportunityId, body),
      updateCache: (incident) =>
        queryClient.setQueryData(incidentKeys.detail(opportunityId), incident),
      ...options,
    });
  };
}

export const useSetCheckIns = createIncidentMutationHook(setCheckIns);
export const useSetIncidentContact = createIncidentMutationHook(setIncidentContact);
export const useSendCrewMessage = createIncidentMutationHook(sendCrewMessage);
export const useExtendIncident = createIncidentMutationHook(extendIncident);
export const useReleaseAssignments = createIncidentMutationHook(releaseAssignments);
