import { createReadStream } from 'node:fs';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { deleteFiles } from './attachments.js';
import { buildFileName } from './buildFileName.js';
import { BYTES_PER_MEGABYTE, MAX_STORED_GIGABYTES_PER_USER } from './limits.js';
import { callStorage, getObjectName } from './storedObjects.js';

const MAX_STORED_BYTES_PER_USER = MAX_STORED_GIGABYTES_PER_USER * 1024 * BYTES_PER_MEGABYTE;

function insertWithinQuota(context, row) {
  return runTransaction(context, async ({ database }) => {
    // Lock the user row so that concurrent uploads cannot exceed the quota together.
    await database('users').where({ id: row.uploaderId }).forNoKeyUpdate().first('id');
    const { storedBytes } = await database('files')
      .where({ uploaderId: row.uploaderId })
      .first(database.raw('coalesce(sum(size_bytes), 0) as stored_bytes'));
    if (storedBytes + row.sizeBytes > MAX_STORED_BYTES_PER_USER) {
      throw new ApiError(
        413,
        'storage_quota_exceeded',
        `a user's files must total at most ${MAX_STORED_GIGABYTES_PER_USER} GB`,
        { params: { maxGigabytes: MAX_STORED_GIGABYTES_PER_USER } },
      );
    }
    const [file] = await database('files').insert(row).returning('*');
    return file;
  });
}

function writeOriginal(context, fileKey, { buffer, path, sizeBytes }) {
  return callStorage(context, async (fileStorage) => {
    const objectName = getObjectName(fileKey, 'original');
    if (buffer) return fileStorage.write(objectName, buffer, sizeBytes);

    const stream = createReadStream(path);
    await fileStorage.write(objectName, stream, sizeBytes).finally(() => stream.destroy());
  });
}

export async function storeThumbnail(context, fileKey, { buffer, placeholderColor }) {
  await callStorage(context, (fileStorage) =>
    fileStorage.write(getObjectName(fileKey, 'thumbnail'), buffer, buffer.length),
  );
  await context.database('files').where({ key: fileKey }).update({ placeholderColor });
}

/**
 * Stores `content` and returns its `files` row. The row is written before the bytes, so that after
 * a crash deleteUnattachedFiles finds whatever was stored.
 *
 * @param {import('./processUpload.js').FileContent} content
 */
export async function storeFile(outerContext, { userId, purpose, originalName }, content) {
  const { mimeType, sizeBytes, width, height, durationSeconds, thumbnail } = content;
  const file = await insertWithinQuota(outerContext, {
    uploaderId: userId,
    purpose,
    mimeType,
    sizeBytes,
    fileName: buildFileName(originalName, mimeType),
    width,
    height,
    durationSeconds,
    createdAt: outerContext.clock.now(),
  });

  try {
    await writeOriginal(outerContext, file.key, content);
    if (thumbnail) await storeThumbnail(outerContext, file.key, thumbnail);
  } catch (error) {
    await runTransaction(outerContext, (context) => deleteFiles(context, [file.key]));
    throw error;
  }
  return file;
}
