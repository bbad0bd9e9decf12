export const location = { en: {}, es: {} };
