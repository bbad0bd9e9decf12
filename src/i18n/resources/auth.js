export const auth = { en: {}, es: {} };
