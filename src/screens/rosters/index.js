export const rostersScreens = {};
