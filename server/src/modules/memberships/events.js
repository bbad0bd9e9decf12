export const membershipEvents = {};
