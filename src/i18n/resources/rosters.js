export const rosters = { en: {}, es: {} };
