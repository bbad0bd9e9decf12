import { runTransaction } from '../../database/runTransaction.js';
import { deleteFiles } from '../files/attachments.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { endOffers } from '../offers/endOffers.js';
import { deletePosts } from '../posts/deleteUserPosts.js';
import { requireCompanyOwner } from './access.js';
import { getCompanyRow } from './service.js';

/** Returns the company's admins, its active members and the applicants who await or hold a spot. */
async function listAffectedUserIds({ database, clock }, companyId) {
  const { rows } = await database.raw(
    `select user_id from company_admins where company_id = :companyId
     union
     select user_id from memberships where company_id = :companyId and status = 'active'
     union
     select user_id from applications
     join opportunities on opportunities.id = applications.opportunity_id
     where company_id = :companyId and ends_at >= :now
       and applications.status in ('pending', 'accepted')`,
    { companyId, now: clock.now() },
  );
  return rows.map((row) => row.userId);
}

/** Foreign keys delete the rows that no call below handles. */
export function deleteCompany(outerContext, ownerId, companyId) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    const company = await getCompanyRow(context, companyId, { lock: true });
    await requireCompanyOwner(context, companyId, ownerId);

    await endOffers(context, { companyId, cancelReason: 'company_deleted' });
    const affectedUserIds = await listAffectedUserIds(context, companyId);
    await createNotifications(
      context,
      affectedUserIds
        .filter((userId) => userId !== ownerId)
        .map((userId) => ({
          userId,
          event: 'companyDeleted',
          targetId: companyId,
          params: { companyName: company.name },
        })),
    );

    await deletePosts(context, { companyId });
    const galleryKeys = await database('media').where({ companyId }).pluck('file_key');
    await deleteFiles(context, [company.logoKey, ...galleryKeys]);
    await database('companies').where({ id: companyId }).delete();
  });
}
