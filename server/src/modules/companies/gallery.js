import { runTransaction } from '../../database/runTransaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { deleteFiles } from '../files/attachments.js';
import { attachMedia } from '../files/mediaItems.js';
import { requireCompanyAdmin } from './access.js';
import { getCompany, getCompanyRow } from './service.js';

export const MAX_GALLERY_ITEM_COUNT = 60;

/** Adding a file that the gallery already holds changes nothing, so a retry is safe. */
export function addCompanyMedia(outerContext, userId, companyId, fileKey) {
  return runTransaction(outerContext, async (context) => {
    await getCompanyRow(context, companyId, { lock: true });
    await requireCompanyAdmin(context, companyId, userId);

    const galleryKeys = await context.database('media').where({ companyId }).pluck('file_key');
    if (galleryKeys.includes(fileKey)) return getCompany(context, userId, companyId);
    if (galleryKeys.length >= MAX_GALLERY_ITEM_COUNT) {
      throw new ApiError(
        409,
        'gallery_full',
        `a gallery holds at most ${MAX_GALLERY_ITEM_COUNT} items`,
        { params: { maxItemCount: MAX_GALLERY_ITEM_COUNT } },
      );
    }
    await attachMedia(context, { companyId, fileKeys: [fileKey], userId });
    return getCompany(context, userId, companyId);
  });
}

export function removeCompanyMedia(outerContext, userId, companyId, mediaId) {
  return runTransaction(outerContext, async (context) => {
    await requireCompanyAdmin(context, companyId, userId);
    const media = await context.database('media').where({ id: mediaId, companyId }).first();
    if (!media) throw createNotFoundError('media', mediaId);

    await deleteFiles(context, [media.fileKey]);
    return getCompany(context, userId, companyId);
  });
}
