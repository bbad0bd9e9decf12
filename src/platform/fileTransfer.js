export const fileTransfer = { clearCache: async () => {} };
