export const companyEvents = {};
