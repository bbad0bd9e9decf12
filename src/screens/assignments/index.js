export const assignmentsScreens = {};
