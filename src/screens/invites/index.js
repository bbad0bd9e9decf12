export const invitesScreens = {};
