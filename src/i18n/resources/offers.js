export const offers = { en: {}, es: {} };
