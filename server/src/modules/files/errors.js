import { ApiError } from '../../http/ApiError.js';
import { UPLOAD_RULES } from './limits.js';

export function createFileTooLargeError(purpose) {
  const { maxMegabytes } = UPLOAD_RULES[purpose];
  return new ApiError(413, 'file_too_large', `a ${purpose} must be at most ${maxMegabytes} MB`, {
    params: { maxMegabytes },
  });
}

export function createUnsupportedTypeError(purpose, detectedMimeType = 'an unknown type') {
  const acceptedTypes = UPLOAD_RULES[purpose].mimeTypes.join(', ');
  return new ApiError(
    415,
    `unsupported_${purpose}_type`,
    `a ${purpose} must be one of ${acceptedTypes}, received ${detectedMimeType}`,
  );
}

export function createUnreadableFileError(mimeType) {
  return new ApiError(415, 'file_unreadable', `file is not a complete ${mimeType} file`);
}
