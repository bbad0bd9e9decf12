export const settings = { en: {}, es: {} };
