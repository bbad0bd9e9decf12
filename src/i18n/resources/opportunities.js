export const opportunities = { en: {}, es: {} };
