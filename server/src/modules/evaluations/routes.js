export const evaluationRoutes = [];
