import { createLocalFileStorage } from './localFileStorage.js';
import { createS3FileStorage } from './s3FileStorage.js';

/**
 * @typedef {import('node:stream').Readable} Readable
 *
 * @typedef {object} FileStorage
 * @property {(objectName: string, content: Buffer | Readable, sizeBytes: number) => Promise<void>} write
 * @property {(objectName: string, range?: { start: number, end: number }) => Promise<Readable>} read
 *   `range.end` is inclusive. Rejects when the object does not exist.
 * @property {(objectName: string) => Promise<void>} remove Resolves for a missing object too.
 */

/** @returns {FileStorage} */
export function createFileStorage({ s3, fileStorageDirectory }) {
  return s3 ? createS3FileStorage(s3) : createLocalFileStorage(fileStorageDirectory);
}
