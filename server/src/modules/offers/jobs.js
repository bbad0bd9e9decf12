export const offerJobs = {};
