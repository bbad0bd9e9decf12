import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';
import express from 'express';
import { ApiError, createValidationError } from '../../http/ApiError.js';
import { MAX_FILE_MEGABYTES } from './limits.js';

const readBody = promisify(express.raw({ type: 'text/*', limit: `${MAX_FILE_MEGABYTES}mb` }));

/** Returns the text of a text/csv body, without its byte order mark. */
export async function receiveCsvText({ request, response }) {
  await readBody(request, response);
  const bytes = request.body;
  if (!Buffer.isBuffer(bytes)) {
    throw createValidationError({ body: 'must be a text/csv file, or JSON with text' });
  }
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ApiError(
      415,
      'import_not_utf8',
      'file must be UTF-8 text; save the spreadsheet as "CSV UTF-8"',
    );
  }
  return new TextDecoder().decode(bytes);
}
