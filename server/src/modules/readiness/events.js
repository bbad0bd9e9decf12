export const readinessEvents = {};
