export const opportunitiesScreens = {};
