export const gearRoutes = [];
