export const offerEvents = {};
