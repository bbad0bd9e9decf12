import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { deleteFiles, requireAttachableFile } from '../files/attachments.js';
import { requirePrivateRecordAccess } from '../users/privacy.js';
import { enforceRecordLimit, lockProfile } from '../users/recordLimit.js';

function queryEvaluations({ database }, userId) {
  return database('evaluations')
    .join('files', 'files.key', 'evaluations.fileKey')
    .where({ userId })
    .select('id', 'userId', 'title', 'evaluatedOn', 'fileKey', 'mimeType', 'sizeBytes');
}

/** Returns one page, newest first. The caller checks access. */
export function fetchEvaluationPage(context, userId, page) {
  return fetchPage(queryEvaluations(context, userId), page, {
    sortColumn: 'evaluatedOn',
    idColumn: 'id',
    sortField: 'evaluatedOn',
    direction: 'desc',
  });
}

export async function listEvaluations(context, viewerId, userId, page) {
  await requirePrivateRecordAccess(context, viewerId, userId);
  return fetchEvaluationPage(context, userId, page);
}

/** A retry with the same `clientRequestId` applies its fields to the first evaluation. */
export function createEvaluation(outerContext, userId, input) {
  const { fileKey, clientRequestId } = input;
  return runTransaction(outerContext, async (context) => {
    await lockProfile(context, userId);
    const previous =
      clientRequestId &&
      (await queryEvaluations(context, userId).where({ clientRequestId }).first());
    const isNewFile = previous?.fileKey !== fileKey.toLowerCase();
    if (isNewFile) await requireAttachableFile(context, { fileKey, userId, purpose: 'document' });

    const [{ id }] = await context
      .database('evaluations')
      .insert({ ...input, userId })
      .onConflict(['userId', 'clientRequestId'])
      .merge()
      .returning('id');
    if (previous && isNewFile) await deleteFiles(context, [previous.fileKey]);
    await enforceRecordLimit(context, 'evaluations', userId);
    return queryEvaluations(context, userId).where({ id }).first();
  });
}

export function deleteEvaluation(outerContext, userId, id) {
  return runTransaction(outerContext, async (context) => {
    const evaluation = await context.database('evaluations').where({ id }).first();
    if (!evaluation) throw createNotFoundError('evaluation', id);
    if (evaluation.userId !== userId) {
      throw createForbiddenError(`evaluation ${id} is another user's`);
    }
    // The foreign key deletes the evaluation with its file.
    await deleteFiles(context, [evaluation.fileKey]);
  });
}
