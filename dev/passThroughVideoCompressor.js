/** For Expo Go, which lacks the compressor's native module: no compression and no thumbnail. */
export const passThroughVideoCompressor = {
  compress: async (uri) => ({ uri, thumbnailUri: null }),
};
