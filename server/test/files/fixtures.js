import { readFileSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';

export function readSample(fileName) {
  return readFileSync(new URL(`samples/${fileName}`, import.meta.url));
}

/** Returns a PDF header padded to `sizeBytes`. */
export function createPdf(sizeBytes = 1024) {
  const pdf = Buffer.alloc(sizeBytes, ' ');
  pdf.write('%PDF-1.7\n');
  return pdf;
}

/** Returns a sharp instance with a single-color image. */
export function createImage({ width = 60, height = 40, background = '#c2410c' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the supertest request. `options` are supertest's `filename` and `contentType`. */
export function uploadFile(user, purpose, content, options) {
  return user.api
    .post(`/files?purpose=${purpose}`)
    .attach('file', content, { filename: 'upload', ...options });
}

const CONTENT_FACTORIES = {
  document: () => createPdf(),
  photo: () => createImage().jpeg().toBuffer(),
  video: () => readSample('twoSeconds.mp4'),
};

/** Uploads a small valid file as `user` and returns its fileKey. */
export async function uploadTestFile(user, purpose) {
  const content = await CONTENT_FACTORIES[purpose]();
  const { body } = await uploadFile(user, purpose, content).expect(201);
  return body.fileKey;
}

export function downloadFile(user, fileKey, query = {}) {
  return user.api.get(`/files/${fileKey}`).query(query);
}

/** Returns the names of the files below `directory`. */
export async function listFileNames(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** Returns the names of the stored objects that belong to `fileKey`. */
export async function listStoredObjects(server, fileKey) {
  const objectNames = await listFileNames(server.context.config.fileStorageDirectory);
  return objectNames.filter((objectName) => objectName.startsWith(fileKey));
}
