export const feed = { en: {}, es: {} };
