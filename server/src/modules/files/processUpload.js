import { fileTypeFromFile } from 'file-type';
import { ApiError } from '../../http/ApiError.js';
import { createUnsupportedTypeError } from './errors.js';
import { UPLOAD_RULES } from './limits.js';
import { processDocumentImage, processPhoto } from './processImage.js';
import { processVideo } from './processVideo.js';

/**
 * @typedef {object} FileContent What is stored for an upload; it has a `buffer` or a `path`.
 * @property {Buffer} [buffer]
 * @property {string} [path]
 * @property {string} mimeType
 * @property {number} sizeBytes
 * @property {number} [width]
 * @property {number} [height]
 * @property {number} [durationSeconds]
 * @property {{ buffer: Buffer, placeholderColor: string }} [thumbnail]
 */

function processDocument(upload) {
  return upload.mimeType === 'application/pdf' ? upload : processDocumentImage(upload);
}

const PROCESSORS = { document: processDocument, photo: processPhoto, video: processVideo };

/**
 * Checks a received file by its content and converts it for storage.
 * @returns {Promise<FileContent>}
 */
export async function processUpload({ path, sizeBytes }, purpose) {
  if (sizeBytes === 0) throw new ApiError(415, 'file_empty', 'file has 0 bytes');

  const mimeType = (await fileTypeFromFile(path))?.mime;
  if (!UPLOAD_RULES[purpose].mimeTypes.includes(mimeType)) {
    throw createUnsupportedTypeError(purpose, mimeType);
  }
  return PROCESSORS[purpose]({ path, sizeBytes, mimeType });
}
