export const membershipRoutes = [];
