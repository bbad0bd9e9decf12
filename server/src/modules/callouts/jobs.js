export const calloutJobs = {};
