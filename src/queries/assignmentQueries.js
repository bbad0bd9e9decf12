import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../hooks/useApiMutation';
import { useApiList, useApiQuery } from '../hooks/useApiQuery';
import {
  getAssignment,
  listOwnAssignments,
  listWorkHistory,
  reportArrival,
  reportOnMyWay,
} from '../services/assignmentService';

// A worker's signal is often weak, and changes also arrive as notifications.
const ASSIGNMENT_POLL_INTERVAL_MS = 15_000;

export const assignmentKeys = {
  own: ['assignments', 'own'],
  detail: (offerId) => ['assignments', 'detail', offerId],
  history: (userId) => ['assignments', 'history', userId],
};

const OWN_ASSIGNMENTS_OPTIONS = {
  queryKey: assignmentKeys.own,
  queryFn: listOwnAssignments,
  meta: { isPinned: true },
};

function buildDetailOptions(offerId) {
  return {
    queryKey: assignmentKeys.detail(offerId),
    queryFn: () => getAssignment(offerId),
    meta: { isPinned: true },
  };
}

export function useOwnAssignments() {
  return useApiQuery(OWN_ASSIGNMENTS_OPTIONS);
}

export function useAssignment(offerId) {
  return useApiQuery({
    ...buildDetailOptions(offerId),
    refetchInterval: ASSIGNMENT_POLL_INTERVAL_MS,
  });
}

const listLoadedData = (results) => results.flatMap(({ data }) => data ?? []);

/** Returns every current assignment in full, and refreshes them whichever screen is shown. */
export function useOwnAssignmentDetails() {
  const summaries = useQuery(OWN_ASSIGNMENTS_OPTIONS).data?.items ?? [];
  return useQueries({
    queries: summaries.map(({ id }) => buildDetailOptions(id)),
    combine: listLoadedData,
  });
}

export function useWorkHistory(userId) {
  return useApiList({
    queryKey: assignmentKeys.history(userId),
    fetchPage: (cursor) => listWorkHistory(userId, cursor),
  });
}

function useAssignmentMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    updateCache: (assignment) =>
      queryClient.setQueryData(assignmentKeys.detail(assignment.id), assignment),
    ...options,
  });
}

export function useReportOnMyWay(offerId, options) {
  return useAssignmentMutation((arrivalAt) => reportOnMyWay(offerId, arrivalAt), options);
}

export function useReportArrival(offerId, options) {
  return useAssignmentMutation(() => reportArrival(offerId), options);
}
