export const membershipJobs = {};
