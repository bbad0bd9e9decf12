export const gearEvents = {};
