export const accountJobs = {};
