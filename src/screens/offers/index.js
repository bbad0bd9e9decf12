export const offersScreens = {};
