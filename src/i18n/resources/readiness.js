export const readiness = { en: {}, es: {} };
