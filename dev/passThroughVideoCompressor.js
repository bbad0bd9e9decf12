export const passThroughVideoCompressor = {};
