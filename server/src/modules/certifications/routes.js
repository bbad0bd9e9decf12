export const certificationRoutes = [];
