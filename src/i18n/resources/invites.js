export const invites = { en: {}, es: {} };
