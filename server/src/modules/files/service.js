import { createForbiddenError, createValidationError } from '../../http/ApiError.js';
import { getFileRow } from './access.js';
import { processUpload } from './processUpload.js';
import { storeFile, storeThumbnail } from './storeFile.js';

/** @param {{ path: string, sizeBytes: number, originalName: string }} upload */
export async function createFile(context, { userId, purpose, fileName }, upload) {
  const content = await processUpload(upload, purpose);
  const originalName = fileName ?? upload.originalName;
  const file = await storeFile(context, { userId, purpose, originalName }, content);
  return {
    fileKey: file.key,
    fileName: file.fileName,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
  };
}

/** The server decodes no video, so the uploader supplies a frame as the thumbnail. */
export async function setVideoThumbnail(context, { userId, fileKey }, upload) {
  const file = await getFileRow(context, fileKey);
  if (file.uploaderId !== userId) {
    throw createForbiddenError(`file ${fileKey} was uploaded by another user`);
  }
  if (file.purpose !== 'video') {
    throw createValidationError({ key: `must be a video, received a ${file.purpose}` });
  }
  const { thumbnail } = await processUpload(upload, 'photo');
  await storeThumbnail(context, file.key, thumbnail);
}
