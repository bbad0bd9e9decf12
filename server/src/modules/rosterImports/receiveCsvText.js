import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import multer from 'multer';
import { ApiError, createValidationError } from '../../http/ApiError.js';
import { BYTES_PER_MEGABYTE } from '../files/limits.js';
import { MAX_FILE_MEGABYTES } from './limits.js';

const parseMultipart = promisify(
  multer({
    limits: {
      fileSize: MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
      files: 1,
      fields: 10,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
  }).single('file'),
);

function convertMulterError(error) {
  if (error.code !== 'LIMIT_FILE_SIZE') {
    return createValidationError({ file: `must be the only multipart file: ${error.message}` });
  }
  return new ApiError(413, 'file_too_large', `file must be at most ${MAX_FILE_MEGABYTES} MB`, {
    params: { maxMegabytes: MAX_FILE_MEGABYTES },
  });
}

/** Returns the text of the multipart field `file`, without its byte order mark. */
export async function receiveCsvText({ request, response }) {
  await parseMultipart(request, response).catch((error) => {
    throw convertMulterError(error);
  });
  if (!request.file) {
    throw createValidationError({ file: 'a multipart file, or text in a JSON body, is required' });
  }

  const bytes = request.file.buffer;
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ApiError(
      415,
      'import_not_utf8',
      'file must be UTF-8 text; save the spreadsheet as "CSV UTF-8"',
    );
  }
  return new TextDecoder().decode(bytes);
}
