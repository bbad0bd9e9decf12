import { createVideoThumbnail, Video } from 'react-native-compressor';
import { videoCompressor } from '../videoCompressor';

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Video: {
    cancelCompression: jest.fn(),
    compress: async (_uri, { getCancellationId }) => {
      getCancellationId('compression-1');
      return 'file:///small.mp4';
    },
  },
}));

it.each(['/cache/frame.jpeg', 'file:///cache/frame.jpeg'])(
  'returns a file URI for the thumbnail path %s',
  async (path) => {
    createVideoThumbnail.mockResolvedValue({ path });

    const result = await videoCompressor.compress('file:///large.MOV', {
      signal: new AbortController().signal,
    });

    expect(result).toEqual({ uri: 'file:///small.mp4', thumbnailUri: 'file:///cache/frame.jpeg' });
  },
);

it('cancels the compression when the signal aborts', async () => {
  createVideoThumbnail.mockResolvedValue({ path: '/cache/frame.jpeg' });
  const controller = new AbortController();

  const compression = videoCompressor.compress('file:///large.MOV', { signal: controller.signal });
  controller.abort();
  await compression;

  expect(Video.cancelCompression).toHaveBeenCalledWith('compression-1');
});
