export const readinessRoutes = [];
