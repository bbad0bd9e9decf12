import { createVideoThumbnail, Video } from 'react-native-compressor';

// Three minutes at this bitrate, with audio, is about 60 MB.
const COMPRESSION_OPTIONS = {
  compressionMethod: 'manual',
  maxSize: 1280,
  bitrate: 2_500_000,
  progressDivider: 2,
};

export const videoCompressor = {
  /** Resolves to `{ uri, thumbnailUri }`: an H.264 MP4 and a JPEG of its first frame. */
  async compress(sourceUri, { onProgress, signal }) {
    const getCancellationId = (cancellationId) =>
      signal.addEventListener('abort', () => Video.cancelCompression(cancellationId));
    const uri = await Video.compress(
      sourceUri,
      { ...COMPRESSION_OPTIONS, getCancellationId },
      onProgress,
    );
    const { path } = await createVideoThumbnail(uri);
    // The path has a file:// scheme on Android only.
    return { uri, thumbnailUri: path.replace(/^\//, 'file:///') };
  },
};
