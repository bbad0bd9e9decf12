export const opportunityEvents = {};
