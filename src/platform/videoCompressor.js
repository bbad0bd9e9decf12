export const videoCompressor = {};
