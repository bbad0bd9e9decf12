import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import multer from 'multer';
import { createValidationError } from '../../http/ApiError.js';
import { createFileTooLargeError } from './errors.js';
import { BYTES_PER_MEGABYTE, UPLOAD_RULES } from './limits.js';

// Boundaries, part headers and text fields count toward Content-Length.
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;

function convertMulterError(error, purpose) {
  if (error.code === 'LIMIT_FILE_SIZE') return createFileTooLargeError(purpose);
  // A file system error, such as a full temporary directory, is not the client's.
  if (error.syscall) return error;
  return createValidationError({ file: `must be the only multipart file: ${error.message}` });
}

/**
 * Streams the multipart field `file` to a temporary file, resolves to the result of
 * `useUpload({ path, sizeBytes, originalName })`, and removes the temporary file.
 */
export async function receiveUpload({ request, response }, purpose, useUpload) {
  const maxBytes = UPLOAD_RULES[purpose].maxMegabytes * BYTES_PER_MEGABYTE;
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES) {
    throw createFileTooLargeError(purpose);
  }

  const parseMultipart = multer({
    storage: multer.diskStorage({}),
    limits: { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 },
    defParamCharset: 'utf8',
  }).single('file');
  await promisify(parseMultipart)(request, response).catch((error) => {
    throw convertMulterError(error, purpose);
  });
  if (!request.file) throw createValidationError({ file: 'is required as a multipart file' });

  const { path, size, originalname } = request.file;
  try {
    return await useUpload({ path, sizeBytes: size, originalName: originalname });
  } finally {
    await rm(path, { force: true });
  }
}
