import { isEmpty } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { deleteFiles, requireAttachableFile } from '../files/attachments.js';
import { accountSchema } from './schemas.js';

const ACCOUNT_COLUMNS = Object.keys(accountSchema.shape).filter((field) => field !== 'companies');

export async function getAccount({ database }, userId) {
  const user = await database('users').where({ id: userId }).first(ACCOUNT_COLUMNS);
  const companies = await database('companyAdmins')
    .join('companies', 'companies.id', 'companyAdmins.companyId')
    .where({ userId })
    .orderBy('name')
    .select('companies.id', 'name', 'type', 'region', 'logoKey', 'role');
  return { ...user, companies };
}

/** Checks that `photoKey` can be attached and deletes the photo that it replaces. */
async function preparePhotoChange(context, userId, photoKey) {
  const user = await context
    .database('users')
    .where({ id: userId })
    .forNoKeyUpdate()
    .first('photoKey');
  if (photoKey === user.photoKey) return;

  if (photoKey) {
    await requireAttachableFile(context, { fileKey: photoKey, userId, purpose: 'photo' });
  }
  await deleteFiles(context, [user.photoKey]);
}

export function updateAccount(outerContext, userId, changes) {
  return runTransaction(outerContext, async (context) => {
    if (changes.photoKey !== undefined) {
      await preparePhotoChange(context, userId, changes.photoKey);
    }
    if (!isEmpty(changes)) {
      await context.database('users').where({ id: userId }).update(changes);
    }
    return getAccount(context, userId);
  });
}
