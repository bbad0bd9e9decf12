export const gear = { en: {}, es: {} };
