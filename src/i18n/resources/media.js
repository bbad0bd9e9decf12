export const media = { en: {}, es: {} };
