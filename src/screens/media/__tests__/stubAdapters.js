export function buildAsset(overrides) {
  return {
    kind: 'photo',
    uri: 'file:///a.heic',
    fileName: 'a.heic',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function buildMedia(id, overrides) {
  return {
    id,
    fileKey: `file-${id}`,
    kind: 'photo',
    width: 1200,
    height: 800,
    placeholderColor: null,
    ...overrides,
  };
}

/** Returns platform overrides whose pickers resolve to `pickResult` and whose transfers succeed. */
export function stubAdapters(pickResult) {
  let uploadCount = 0;
  const pick = async () => pickResult;
  return {
    mediaPicker: {
      takePhoto: pick,
      pickFromLibrary: pick,
      pickDocument: pick,
      convertPhoto: jest.fn(async (asset) => ({ ...asset, uri: 'file:///converted.jpg' })),
      compressVideo: jest.fn(async (asset) => ({
        ...asset,
        uri: 'file:///small.mp4',
        thumbnailUri: 'file:///frame.jpg',
      })),
    },
    fileTransfer: {
      upload: jest.fn(async () => {
        uploadCount += 1;
        const file = {
          fileKey: `file-${uploadCount}`,
          fileName: 'Card.pdf',
          mimeType: 'application/pdf',
          sizeBytes: 2048,
        };
        return { status: 201, body: JSON.stringify(file) };
      }),
      findDownload: jest.fn(() => null),
      download: jest.fn(async (_source, { fileName }) => `file:///downloads/${fileName}`),
      open: jest.fn(async () => {}),
    },
  };
}
