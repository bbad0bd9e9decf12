export const rosterImportRoutes = [];
