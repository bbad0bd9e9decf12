export const assignmentRoutes = [];
