export const readinessJobs = {};
