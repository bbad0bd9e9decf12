export const calloutEvents = {};
