import { File, storedPaths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { fileTransfer } from '../fileTransfer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// An in-memory file system; `storedPaths` holds the URI of each file.
jest.mock('expo-file-system', () => {
  const paths = new Set();
  const joinParts = (parts) => parts.map((part) => part.uri ?? part).join('/');

  class Directory {
    constructor(...parts) {
      this.uri = joinParts(parts);
    }
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list() {
      return [...paths].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => ({ uri }));
    }
    delete() {
      this.list().forEach(({ uri }) => paths.delete(uri));
    }
  }

  class MemoryFile {
    constructor(...parts) {
      this.uri = joinParts(parts);
      this.contentUri = `content://${this.uri}`;
    }
    async move(destination) {
      paths.delete(this.uri);
      paths.add(destination.uri);
    }
  }
  MemoryFile.downloadFileAsync = jest.fn();
  MemoryFile.prototype.upload = jest.fn();

  return {
    Directory,
    File: MemoryFile,
    Paths: { cache: 'cache', document: 'document' },
    UploadType: { MULTIPART: 1 },
    storedPaths: paths,
  };
});

const SOURCE = { uri: 'https://example.com/files/1', headers: { Authorization: 'Bearer token' } };
const ENTRY = { cacheKey: 'key-1', fileName: 'Évaluation (1).pdf' };

function failDownload(message) {
  File.downloadFileAsync.mockImplementation(async (_uri, file) => {
    storedPaths.add(file.uri);
    throw new Error(message);
  });
}

beforeEach(() => {
  storedPaths.clear();
  File.downloadFileAsync.mockImplementation(async (_uri, file) => storedPaths.add(file.uri));
});

describe('upload', () => {
  it('sends the file as the multipart field `file`', () => {
    fileTransfer.upload('file:///a.jpg', {
      url: SOURCE.uri,
      method: 'POST',
      headers: SOURCE.headers,
    });

    expect(File.prototype.upload).toHaveBeenLastCalledWith(
      SOURCE.uri,
      expect.objectContaining({ uploadType: 1, fieldName: 'file', headers: SOURCE.headers }),
    );
  });

  it('reports progress as a fraction', () => {
    const onProgress = jest.fn();
    File.prototype.upload.mockImplementationOnce((_url, options) =>
      options.onProgress({ bytesSent: 25, totalBytes: 100 }),
    );

    fileTransfer.upload('file:///a.jpg', { onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});

describe('download', () => {
  it('stores a persistent entry in the document directory', async () => {
    const entry = { ...ENTRY, isPersistent: true };

    await fileTransfer.download(SOURCE, entry);

    expect(fileTransfer.findDownload(entry)).toBe('document/downloads/key-1/Évaluation (1).pdf');
  });

  it('replaces path separators in the file name', async () => {
    const uri = await fileTransfer.download(SOURCE, { ...ENTRY, fileName: '../S130/190.pdf' });

    expect(uri).toBe('cache/downloads/key-1/.._S130_190.pdf');
  });

  it('does not offer a partial file as the entry', async () => {
    failDownload('Connection reset');

    await expect(fileTransfer.download(SOURCE, ENTRY)).rejects.toThrow('Connection reset');

    expect(fileTransfer.findDownload(ENTRY)).toBeNull();
  });

  it.each(['response has status 403', 'response has status: 403'])(
    'reads the status from "%s"',
    async (message) => {
      failDownload(`Unable to download a file: ${message}`);

      await expect(fileTransfer.download(SOURCE, ENTRY)).rejects.toMatchObject({ status: 403 });
    },
  );
});

it("opens a file through the platform's own mechanism", async () => {
  const expectations = {
    ios: [shareAsync, ['a.pdf', { mimeType: 'application/pdf' }]],
    android: [
      startActivityAsync,
      [
        'android.intent.action.VIEW',
        { data: 'content://a.pdf', type: 'application/pdf', flags: 1 },
      ],
    ],
  };
  const [openFunction, expectedArguments] = expectations[Platform.OS];

  await fileTransfer.open('a.pdf', 'application/pdf');

  expect(openFunction).toHaveBeenCalledWith(...expectedArguments);
});

it("clears downloads and the pickers' copies, and no other file", async () => {
  [
    'document/downloads/1/a.pdf',
    'cache/downloads/2/b.pdf',
    'cache/DocumentPicker/c.pdf',
    'cache/font.ttf',
  ].forEach((uri) => storedPaths.add(uri));

  await fileTransfer.clearCache();

  expect([...storedPaths]).toEqual(['cache/font.ttf']);
});
