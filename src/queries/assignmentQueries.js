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

const assignmentKeys = {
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
    meta: { isPinnedUntilEnd: true },
  };
}

/** Returns what an accepted `offer` tells of its assignment: no contact, crew, messages or cards. */
function buildAssignment(offer) {
  const { id, opportunityId, positionCode, startsAt, endsAt, company, opportunity } = offer;
  return {
    id,
    opportunityId,
    positionCode,
    startsAt,
    endsAt,
    company,
    opportunity,
    stage: 'confirmed',
    title: opportunity.incidentName ?? opportunity.title,
    timeZone: opportunity.timeZone,
    reportTimeZone: opportunity.reportTimeZone ?? opportunity.timeZone,
    contact: null,
    crewMates: [],
    messages: [],
    certifications: [],
  };
}

function updateOwnAssignments(queryClient, updateItems) {
  queryClient.setQueryData(assignmentKeys.own, (page) => ({
    nextCursor: null,
    items: updateItems(page?.items ?? []),
  }));
}

/** Caches the assignment of an accepted `offer`, in case the signal is lost before the next read. */
export function addAssignment(queryClient, offer) {
  if (queryClient.getQueryData(assignmentKeys.detail(offer.id))) return;

  const assignment = buildAssignment(offer);
  queryClient.setQueryData(assignmentKeys.detail(offer.id), assignment);
  updateOwnAssignments(queryClient, (items) => [
    ...items.filter(({ id }) => id !== offer.id),
    assignment,
  ]);
}

/** Marks the cached assignment of a withdrawn offer as cancelled. */
export function cancelAssignment(queryClient, offerId) {
  queryClient.setQueryData(
    assignmentKeys.detail(offerId),
    (assignment) => assignment && { ...assignment, stage: 'cancelled' },
  );
  updateOwnAssignments(queryClient, (items) => items.filter(({ id }) => id !== offerId));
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
