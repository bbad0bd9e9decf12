import { ApiError } from '../../http/ApiError.js';

/** Returns the storage object name of a file's 'original' or 'thumbnail'. */
export function getObjectName(fileKey, size) {
  return size === 'thumbnail' ? `${fileKey}-thumbnail` : fileKey;
}

/** Resolves to the result of `operation(fileStorage)`; logs a failure and throws it as a 503. */
export async function callStorage({ fileStorage, logger }, operation) {
  try {
    return await operation(fileStorage);
  } catch (error) {
    logger.error({ err: error }, 'file storage failed');
    throw new ApiError(503, 'unavailable', 'file storage is unavailable');
  }
}

export async function removeStoredObjects({ fileStorage }, { fileKeys }) {
  for (const fileKey of fileKeys) {
    await fileStorage.remove(getObjectName(fileKey, 'original'));
    await fileStorage.remove(getObjectName(fileKey, 'thumbnail'));
  }
}
