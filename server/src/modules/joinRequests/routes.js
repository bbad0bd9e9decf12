export const joinRequestRoutes = [];
