export const company = { en: {}, es: {} };
