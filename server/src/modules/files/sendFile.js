import { pipeline } from 'node:stream/promises';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { callStorage, getObjectName } from './storedObjects.js';

const UNSATISFIABLE_RANGE = -1;

/** Returns the one requested byte range, or undefined when the whole file is to be sent. */
function getRequestedRange({ request, response }, sizeBytes) {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'range_not_satisfiable', `range must start below ${sizeBytes}`);
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function setOriginalHeaders(response, file, range) {
  response.attachment(file.fileName).type(file.mimeType).set('Accept-Ranges', 'bytes');
  if (range) {
    response.status(206).set({
      'Content-Range': `bytes ${range.start}-${range.end}/${file.sizeBytes}`,
      'Content-Length': range.end - range.start + 1,
    });
  } else {
    response.set('Content-Length', file.sizeBytes);
  }
}

/** Streams the 'original', whole or by range, or the 'thumbnail' of a `files` row. */
export async function sendFile(context, { request, response }, file, size) {
  const isThumbnail = size === 'thumbnail';
  if (isThumbnail && !file.placeholderColor) throw createNotFoundError('thumbnail', file.key);

  const objectName = getObjectName(file.key, size);
  // no-cache makes an HTTP cache revalidate, so that each read is authorized.
  response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${objectName}"` });
  if (request.fresh) {
    response.status(304).end();
    return;
  }

  const range = isThumbnail ? undefined : getRequestedRange({ request, response }, file.sizeBytes);
  const stream = await callStorage(context, (fileStorage) => fileStorage.read(objectName, range));
  if (isThumbnail) response.type('image/jpeg');
  else setOriginalHeaders(response, file, range);

  await pipeline(stream, response).catch((error) => {
    // A video player closes the connection on each seek.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
