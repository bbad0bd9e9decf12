export function useAssignmentPrefetch() {}
