export const crewRoutes = [];
