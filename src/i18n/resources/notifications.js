export const notifications = { en: {}, es: {} };
