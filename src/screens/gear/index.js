export const gearScreens = {};
