export const calloutsScreens = {};
