export const profile = { en: {}, es: {} };
