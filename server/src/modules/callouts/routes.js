export const calloutRoutes = [];
