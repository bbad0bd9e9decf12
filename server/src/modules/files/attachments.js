import { subHours } from 'date-fns';
import { ApiError, createForbiddenError, createValidationError } from '../../http/ApiError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { UNATTACHED_FILE_LIFETIME_HOURS } from './limits.js';

// With exponential backoff, 25 attempts outlast a storage outage of about three days.
const REMOVAL_ATTEMPT_COUNT = 25;

/** True for a `files` row that no record holds. It lists every column that references `files`. */
const IS_UNATTACHED = `
  not exists (select from users where photo_key = files.key)
  and not exists (select from companies where logo_key = files.key)
  and not exists (select from media where file_key = files.key)
  and not exists (select from certifications where file_key = files.key)
  and not exists (select from evaluations where file_key = files.key)`;

/**
 * Locks and returns the `files` rows of `fileKeys`, in that order. Throws unless `userId` uploaded
 * each one for one of `purposes` and no record holds it.
 */
export async function requireAttachableFiles({ database }, { fileKeys, userId, purposes }) {
  const files = await database('files').whereIn('key', fileKeys).orderBy('key').forUpdate();
  // A separate statement sees an attachment that was committed while the lock was awaited.
  const unattachedKeys = await database('files')
    .whereIn('key', fileKeys)
    .whereRaw(IS_UNATTACHED)
    .pluck('key');

  return fileKeys.map((fileKey, index) => {
    const file = files.find(({ key }) => key === fileKey.toLowerCase());
    if (!file) {
      throw new ApiError(400, 'file_missing', `file ${fileKey} does not exist`, {
        fields: { fileKey: 'does not exist' },
      });
    }
    if (file.uploaderId !== userId) {
      throw createForbiddenError(`file ${fileKey} was uploaded by another user`);
    }
    if (!purposes.includes(file.purpose)) {
      throw createValidationError({
        fileKey: `must be a ${purposes.join(' or a ')}, received a ${file.purpose}`,
      });
    }
    if (!unattachedKeys.includes(file.key) || fileKeys.indexOf(fileKey) !== index) {
      throw new ApiError(409, 'file_already_attached', `file ${fileKey} is already attached`);
    }
    return file;
  });
}

/** Call it in the transaction that stores `fileKey`, and only when the record's key changes. */
export async function requireAttachableFile(context, { fileKey, userId, purpose }) {
  const [file] = await requireAttachableFiles(context, {
    fileKeys: [fileKey],
    userId,
    purposes: [purpose],
  });
  return file;
}

/** Deletes the rows in the caller's transaction; a job then removes the stored bytes. */
export async function deleteFiles(context, fileKeys) {
  const deletedRows = await context
    .database('files')
    .whereRaw('key = any(?)', [fileKeys.filter(Boolean)])
    .delete()
    .returning('key');
  if (deletedRows.length === 0) return;

  await enqueueJob(
    context,
    'removeStoredObjects',
    { fileKeys: deletedRows.map((row) => row.key) },
    { maxAttempts: REMOVAL_ATTEMPT_COUNT },
  );
}

/** Deletes the files that `userId` uploaded, except a company's logo and gallery. */
export async function deleteUserFiles(context, userId) {
  const fileKeys = await context
    .database('files')
    .where({ uploaderId: userId })
    .whereRaw('not exists (select from companies where logo_key = files.key)')
    .whereRaw(
      'not exists (select from media where file_key = files.key and company_id is not null)',
    )
    .pluck('key');
  await deleteFiles(context, fileKeys);
}

/** Deletes the files past their lifetime that no record holds. Call it in a transaction. */
export async function deleteUnattachedFiles(context) {
  const { database, clock } = context;
  const lockedKeys = await database('files')
    .where('createdAt', '<', subHours(clock.now(), UNATTACHED_FILE_LIFETIME_HOURS))
    .whereRaw(IS_UNATTACHED)
    .forUpdate()
    .skipLocked()
    .pluck('key');
  // A separate statement sees an attachment that was committed during the first one.
  const fileKeys = await database('files')
    .whereRaw('key = any(?)', [lockedKeys])
    .whereRaw(IS_UNATTACHED)
    .pluck('key');
  await deleteFiles(context, fileKeys);
}
