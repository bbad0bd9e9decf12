export const assignmentEvents = {};
