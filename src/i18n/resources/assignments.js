export const assignments = { en: {}, es: {} };
