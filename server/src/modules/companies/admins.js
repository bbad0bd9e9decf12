import { omit } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { selectUserSummary } from '../users/summary.js';
import { findAdminRole, requireCompanyAdmin, requireCompanyOwner } from './access.js';
import { getCompany, getCompanyRow } from './service.js';

// Owners first, then by name.
const SORT_KEY_SQL = `(role <> 'owner')::text || lower(users.display_name)`;

function selectAdmins(database, companyId) {
  return database('companyAdmins')
    .join('users', 'users.id', 'companyAdmins.userId')
    .where({ companyId })
    .select('companyId', 'userId', 'role', selectUserSummary(database));
}

function notifyUser(context, company, userId, event) {
  return createNotifications(context, [
    { userId, event, targetId: company.id, params: { companyName: company.name } },
  ]);
}

export async function listAdmins(context, viewerId, companyId, page) {
  const { database } = context;
  await requireCompanyAdmin(context, companyId, viewerId);

  const admins = selectAdmins(database, companyId).select(
    'users.id',
    database.raw(`${SORT_KEY_SQL} as sort_key`),
  );
  const { items, nextCursor } = await fetchPage(database.from(admins.as('admins')), page, {
    sortColumn: 'sortKey',
    idColumn: 'id',
    sortField: 'sortKey',
    direction: 'asc',
  });
  return { items: items.map((admin) => omit(admin, 'id', 'sortKey')), nextCursor };
}

export function addAdmin(outerContext, ownerId, companyId, { userId, email }) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    const company = await getCompanyRow(context, companyId, { lock: true });
    await requireCompanyOwner(context, companyId, ownerId);

    const user = await database('users')
      .where(userId ? { id: userId } : { email })
      .first('id');
    if (!user) throw new ApiError(404, 'account_not_found', 'an admin must have an account');
    if (await findAdminRole(context, companyId, user.id)) {
      throw new ApiError(409, 'already_admin', `user ${user.id} is already an admin`);
    }

    await database('companyAdmins').insert({ companyId, userId: user.id, role: 'admin' });
    await notifyUser(context, company, user.id, 'adminAdded');
    return selectAdmins(database, companyId).where({ userId: user.id }).first();
  });
}

/** An owner removes any admin; an admin removes only themselves. */
export function removeAdmin(outerContext, viewerId, companyId, userId) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    const company = await getCompanyRow(context, companyId, { lock: true });
    const isLeaving = viewerId === userId;
    if (isLeaving) await requireCompanyAdmin(context, companyId, viewerId);
    else await requireCompanyOwner(context, companyId, viewerId);

    const role = await findAdminRole(context, companyId, userId);
    if (!role) throw createNotFoundError('admin', userId);
    if (role === 'owner') {
      throw new ApiError(409, 'owner_must_transfer', 'an owner must transfer ownership first');
    }

    await database('companyAdmins').where({ companyId, userId }).delete();
    // Admin notifications name workers whom a former admin may no longer see.
    await database('notifications').where({ companyId, userId }).delete();
    if (!isLeaving) await notifyUser(context, company, userId, 'adminRemoved');
  });
}

/** Makes the admin `newOwnerId` the owner; the previous owner stays an admin. */
export function transferOwnership(outerContext, ownerId, companyId, newOwnerId) {
  return runTransaction(outerContext, async (context) => {
    const company = await getCompanyRow(context, companyId, { lock: true });
    await requireCompanyOwner(context, companyId, ownerId);

    const updateRole = (userId, previousRole, role) =>
      context
        .database('companyAdmins')
        .where({ companyId, userId, role: previousRole })
        .update({ role });
    const promotedCount = await updateRole(newOwnerId, 'admin', 'owner');
    if (promotedCount === 0) {
      throw new ApiError(409, 'new_owner_not_admin', `user ${newOwnerId} must be another admin`);
    }
    await updateRole(ownerId, 'owner', 'admin');

    await notifyUser(context, company, newOwnerId, 'ownershipTransferred');
    return getCompany(context, ownerId, companyId);
  });
}
