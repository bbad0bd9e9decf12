import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { canViewPost } from '../posts/access.js';
import { canViewPrivateRecords } from '../users/privacy.js';

export async function getFileRow({ database }, fileKey) {
  const file = await database('files').where({ key: fileKey }).first();
  if (!file) throw createNotFoundError('file', fileKey);
  return file;
}

/** Describes the record that holds a file; every property is falsy for an unattached file. */
function findHolder({ database }, fileKey) {
  return database.first(
    database.raw(
      `exists (select from users where photo_key = :fileKey)
         or exists (select from companies where logo_key = :fileKey)
         or exists (select from media where file_key = :fileKey and company_id is not null)
         as is_public,
       (select post_id from media where file_key = :fileKey) as post_id,
       (select user_id from certifications where file_key = :fileKey
        union select user_id from evaluations where file_key = :fileKey) as worker_id`,
      { fileKey },
    ),
  );
}

async function canReadFile(context, viewerId, file) {
  const { isPublic, postId, workerId } = await findHolder(context, file.key);
  if (isPublic) return true;
  if (postId) return canViewPost(context, viewerId, postId);
  if (workerId) return canViewPrivateRecords(context, viewerId, workerId);
  return file.uploaderId === viewerId;
}

/** Returns the `files` row when the viewer can read its record or, before that, uploaded it. */
export async function getReadableFile(context, viewerId, fileKey) {
  const file = await getFileRow(context, fileKey);
  if (!(await canReadFile(context, viewerId, file))) {
    throw createForbiddenError(`file ${fileKey} belongs to a record that the user cannot read`);
  }
  return file;
}
