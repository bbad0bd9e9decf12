import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createMediaPicker } from '../mediaPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 3;
    bytes = async () => Uint8Array.of(97, 44, 98);
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const CANCELLED = { canceled: true, assets: null };
const videoCompressor = {
  compress: async () => ({ uri: 'file:///small.mp4', thumbnailUri: 'file:///frame.jpg' }),
};
const mediaPicker = createMediaPicker({ videoCompressor });

describe('takePhoto', () => {
  it('reports a blocked camera permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: false,
    });

    expect(await mediaPicker.takePhoto()).toEqual({ assets: [], isDenied: true });
  });

  it('names a photo that has no file name', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({
      assets: [{ type: 'image', uri: 'file:///a.jpg', fileName: null }],
    });

    expect((await mediaPicker.takePhoto()).assets).toEqual([
      { kind: 'photo', uri: 'file:///a.jpg', fileName: 'Photo.jpg' },
    ]);
  });
});

describe('pickFromLibrary with limited access', () => {
  const pickMedia = () => mediaPicker.pickFromLibrary({ allowsVideo: true, maxCount: 4 });
  beforeEach(() =>
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
      granted: true,
      accessPrivileges: 'limited',
    }),
  );

  it("converts a video's duration to seconds", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      assets: [{ type: 'video', uri: 'file:///a.MOV', duration: 12_500 }],
    });

    expect((await pickMedia()).assets).toMatchObject([{ kind: 'video', durationSeconds: 12.5 }]);
  });

  it('returns no assets after a cancel', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

    expect(await pickMedia()).toEqual({ assets: [] });
  });
});

it('pickFromLibrary needs the library permission only on iOS', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  const { isDenied = false } = await mediaPicker.pickFromLibrary({ maxCount: 1 });

  expect(isDenied).toBe(Platform.OS === 'ios');
});

describe('pickDocument', () => {
  it.each([
    ['Évaluation 2026 (1).PDF', undefined, 'file'],
    ['IMG_0412.HEIC', undefined, 'photo'],
    ['scan', 'image/png', 'photo'],
  ])('classifies %s with MIME type %s as a %s', async (name, mimeType, kind) => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///copy', name, mimeType }] });

    expect((await mediaPicker.pickDocument()).assets).toMatchObject([{ kind, fileName: name }]);
  });

  it('returns no assets after a cancel', async () => {
    getDocumentAsync.mockResolvedValue(CANCELLED);

    expect(await mediaPicker.pickDocument()).toEqual({ assets: [] });
  });
});

describe('pickSpreadsheet', () => {
  beforeEach(() =>
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///copy', name: 'crew.csv' }] }),
  );

  it('returns the bytes of a file at maxBytes', async () => {
    expect((await mediaPicker.pickSpreadsheet({ maxBytes: 3 })).bytes).toEqual(
      Uint8Array.of(97, 44, 98),
    );
  });

  it('does not read a file above maxBytes', async () => {
    expect(await mediaPicker.pickSpreadsheet({ maxBytes: 2 })).toEqual({
      fileName: 'crew.csv',
      sizeBytes: 3,
      bytes: null,
    });
  });
});

describe('convertPhoto', () => {
  const HEIC_ASSET = { kind: 'photo', uri: 'file:///a.heic' };

  function stubImage(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}` }),
    };
    const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
    ImageManipulator.manipulate.mockReturnValue(context);
    return context;
  }

  it.each([
    [4032, 3024, [[{ width: 2048 }]]],
    [3024, 4032, [[{ height: 2048 }]]],
    [2048, 1536, []],
  ])('limits a %i x %i photo to a long edge of 2048 px', async (width, height, expectedCalls) => {
    const context = stubImage(width, height);

    await mediaPicker.convertPhoto(HEIC_ASSET);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('saves a HEIC photo as JPEG', async () => {
    stubImage(800, 600);

    expect((await mediaPicker.convertPhoto(HEIC_ASSET)).uri).toBe('file:///converted.jpeg');
  });
});

it("returns a compressed video's URI, thumbnail and size", async () => {
  const asset = await mediaPicker.compressVideo({ kind: 'video', uri: 'file:///large.MOV' }, {});

  expect(asset).toEqual({
    kind: 'video',
    uri: 'file:///small.mp4',
    thumbnailUri: 'file:///frame.jpg',
    sizeBytes: 3,
  });
});
