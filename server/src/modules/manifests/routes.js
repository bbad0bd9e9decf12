export const manifestRoutes = [];
