export const readinessScreens = {};
