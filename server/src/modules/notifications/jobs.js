export const notificationJobs = {};
