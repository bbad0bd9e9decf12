export const fakeFileTransfer = { clearCache: async () => {} };
