import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
// The pickers leave their copies of the user's documents in these cache directories.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/**
 * @typedef {object} CacheEntry
 * @property {string} cacheKey
 * @property {string} fileName The name that other apps show.
 * @property {boolean} [isPersistent] True to keep the file when the system frees cache space.
 */

function getEntryDirectory({ cacheKey, isPersistent }) {
  const root = isPersistent ? Paths.document : Paths.cache;
  return new Directory(root, DOWNLOAD_DIRECTORY_NAME, cacheKey);
}

function prepareEntryFile(entry) {
  const directory = getEntryDirectory(entry);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, entry.fileName.replace(/[^\p{L}\d ._()-]/gu, '_'));
}

/** Resolves to `{ status, body }` for any response, and rejects without one. */
function upload(uri, { url, method, headers, onProgress, signal }) {
  return new File(uri).upload(url, {
    httpMethod: method,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers,
    // A background session would wait for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    signal,
  });
}

/** Returns the URI of the file that was downloaded under `cacheKey`, or null. */
function findDownload({ cacheKey, isPersistent }) {
  const directory = getEntryDirectory({ cacheKey, isPersistent });
  return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
}

/**
 * Resolves to the local URI. The error of a non-2xx response has a `status`.
 * @param {CacheEntry} entry
 */
async function download({ uri, headers }, entry) {
  // Android leaves a partial file after a failure, so the entry is written by a move.
  const partialFile = prepareEntryFile({ cacheKey: 'partial', fileName: nanoid() });
  await File.downloadFileAsync(uri, partialFile, { headers }).catch((error) => {
    // The library reports the status only in its message.
    const [, status] = /response has status:? (\d{3})/.exec(error.message) ?? [];
    throw Object.assign(error, { status: status && Number(status) });
  });
  const file = prepareEntryFile(entry);
  await partialFile.move(file, { overwrite: true });
  return file.uri;
}

function share(uri, mimeType) {
  return shareAsync(uri, { mimeType });
}

/** Opens Android's viewer for the type. On iOS the share sheet offers the preview. */
function open(uri, mimeType) {
  if (Platform.OS === 'ios') return share(uri, mimeType);
  return startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

async function clearCache() {
  const directories = [
    new Directory(Paths.document, DOWNLOAD_DIRECTORY_NAME),
    new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME),
    ...PICKER_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
  ];
  directories.filter(({ exists }) => exists).forEach((directory) => directory.delete());
}

export const fileTransfer = { upload, findDownload, download, open, share, clearCache };
