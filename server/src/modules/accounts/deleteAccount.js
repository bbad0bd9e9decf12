import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { withdrawUserApplications } from '../applications/withdrawUserApplications.js';
import { deleteUserFiles } from '../files/attachments.js';
import { markGearUnreturned } from '../gear/markGearUnreturned.js';
import { endOffers } from '../offers/endOffers.js';
import { deleteUserPosts } from '../posts/deleteUserPosts.js';

async function requireNoSoleOwnership({ database }, userId) {
  // The lock makes two co-owners who delete their accounts at once see each other's result.
  const ownedCompanyIds = await database('companies')
    .whereIn('id', database('companyAdmins').where({ userId, role: 'owner' }).select('companyId'))
    .orderBy('id')
    .forNoKeyUpdate()
    .pluck('id');
  const otherOwners = database('companyAdmins')
    .where({ companyId: database.ref('companies.id'), role: 'owner' })
    .whereNot({ userId });
  const companies = await database('companies')
    .whereIn('id', ownedCompanyIds)
    .whereNotExists(otherOwners)
    .orderBy('name')
    .select('id', 'name', 'logoKey');

  if (companies.length > 0) {
    throw new ApiError(409, 'sole_owner', 'user is the sole owner of each of params.companies', {
      params: { companies },
    });
  }
}

/** Deletes the account. Foreign keys delete the rows that no call below handles. */
export function deleteAccount(outerContext, userId) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;

    // The lock blocks a concurrent insert that references the user, such as an upload.
    const user = await database('users').where({ id: userId }).forUpdate().first('email');
    if (!user) return;

    await requireNoSoleOwnership(context, userId);
    await endOffers(context, { userId, cancelReason: 'account_deleted' });
    await withdrawUserApplications(context, userId);
    await markGearUnreturned(context, userId);
    await deleteUserPosts(context, userId);
    await deleteUserFiles(context, userId);
    await database('memberships').where({ invitedEmail: user.email, userId: null }).delete();
    await database('users').where({ id: userId }).delete();
  });
}
