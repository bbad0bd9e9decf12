export const gearJobs = {};
