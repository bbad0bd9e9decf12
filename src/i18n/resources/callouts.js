export const callouts = { en: {}, es: {} };
