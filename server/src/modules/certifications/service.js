import { difference, isMatch, uniq } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import {
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../http/ApiError.js';
import { catalog } from '../catalog/catalog.js';
import { resolveCertification } from '../catalog/matching.js';
import { deleteFiles, requireAttachableFile } from '../files/attachments.js';
import { enforceRecordLimit, lockProfile } from '../users/recordLimit.js';
import { listCertifications } from './listCertifications.js';

function validateDateOrder({ issuedOn, expiresOn }) {
  if (expiresOn !== null && expiresOn < issuedOn) {
    throw createValidationError({ expiresOn: `must not be before issuedOn ${issuedOn}` });
  }
}

function validateLowerCodes(name, lowerCodes) {
  const { code } = resolveCertification(name);
  const allowedCodes = catalog.certifications.find((entry) => entry.code === code)?.lowerCodes;
  const [invalidCode] = difference(lowerCodes, allowedCodes);
  if (invalidCode !== undefined) {
    throw createValidationError({ lowerCodes: `${invalidCode} is not below ${name}` });
  }
}

function addMatchKeys(row) {
  return { ...row, matchKeys: resolveCertification(row.name).matchKeys };
}

async function getOwnCertification(context, userId, id) {
  const [certification] = await listCertifications(
    context,
    { id },
    { viewerId: userId, includeFiles: true },
  );
  return certification;
}

async function lockOwnRow({ database }, userId, id) {
  const row = await database('certifications').where({ id }).forUpdate().first();
  if (!row) throw createNotFoundError('certification', id);
  if (row.userId !== userId) throw createForbiddenError(`certification ${id} is another user's`);
  return row;
}

async function applyChanges(context, row, changes) {
  if (isMatch(row, changes)) return;

  const { id, userId } = row;
  const updatedRow = addMatchKeys({ ...row, ...changes });
  const { fileKey } = updatedRow;
  const isFileChanged = fileKey !== row.fileKey;
  validateDateOrder(updatedRow);

  if (isFileChanged && fileKey) {
    await requireAttachableFile(context, { fileKey, userId, purpose: 'document' });
  }
  await context.database('certifications').where({ id }).update(updatedRow);
  await context.database('verifications').where({ certificationId: id }).delete();
  if (isFileChanged) await deleteFiles(context, [row.fileKey]);
}

/** An entry's clientRequestId names its parent, so that a retry replaces the earlier entries. */
async function replaceLowerEntries({ database }, { id, userId }, lowerCodes, details) {
  await database('certifications')
    .where({ userId })
    .whereRaw('starts_with(client_request_id, ?)', [`${id}:`])
    .delete();
  if (lowerCodes.length === 0) return;

  await database('certifications').insert(
    uniq(lowerCodes).map((code) =>
      addMatchKeys({ ...details, name: code, userId, clientRequestId: `${id}:${code}` }),
    ),
  );
}

/**
 * Adds the certification and, with the same issuer and dates, each of `lowerCodes`. A retry with
 * the same `clientRequestId` applies its fields to the first certification.
 */
export function createCertification(outerContext, userId, input) {
  const { name, fileKey, lowerCodes, clientRequestId, ...details } = input;
  validateDateOrder(details);
  validateLowerCodes(name, lowerCodes);

  return runTransaction(outerContext, async (context) => {
    await lockProfile(context, userId);
    // The merge changes nothing; it makes a retry return the stored row.
    const [row] = await context
      .database('certifications')
      .insert(addMatchKeys({ ...details, name, userId, clientRequestId }))
      .onConflict(['userId', 'clientRequestId'])
      .merge(['clientRequestId'])
      .returning('*');
    await applyChanges(context, row, { ...details, name, fileKey });
    await replaceLowerEntries(context, row, lowerCodes, details);
    await enforceRecordLimit(context, 'certifications', userId);
    return getOwnCertification(context, userId, row.id);
  });
}

/** Any changed value clears the verifications. A replaced card file is deleted. */
export function updateCertification(outerContext, userId, id, changes) {
  return runTransaction(outerContext, async (context) => {
    const row = await lockOwnRow(context, userId, id);
    await applyChanges(context, row, changes);
    return getOwnCertification(context, userId, id);
  });
}

export function deleteCertification(outerContext, userId, id) {
  return runTransaction(outerContext, async (context) => {
    const { fileKey } = await lockOwnRow(context, userId, id);
    await context.database('certifications').where({ id }).delete();
    await deleteFiles(context, [fileKey]);
  });
}
