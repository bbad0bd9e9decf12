import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { deleteFiles, requireAttachableFile } from '../files/attachments.js';
import { requirePrivateRecordAccess } from '../users/privacy.js';
import { enforceRecordLimit } from '../users/recordLimit.js';

/** Returns one page, newest first. The caller checks access. */
export function fetchEvaluationPage({ database }, userId, page) {
  const query = database('evaluations')
    .join('files', 'files.key', 'evaluations.fileKey')
    .where({ userId })
    .select('evaluations.*', 'mimeType', 'sizeBytes');
  return fetchPage(query, page, {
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

export function createEvaluation(outerContext, userId, input) {
  return runTransaction(outerContext, async (context) => {
    const { mimeType, sizeBytes } = await requireAttachableFile(context, {
      fileKey: input.fileKey,
      userId,
      purpose: 'document',
    });
    const [evaluation] = await context
      .database('evaluations')
      .insert({ ...input, userId })
      .returning('*');
    await enforceRecordLimit(context, 'evaluations', userId);
    return { ...evaluation, mimeType, sizeBytes };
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
