export const feedScreens = {};
