import { difference } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { recordGearEvents } from './history.js';
import { getGearItem, lockGearItem, queryGearItems } from './queries.js';

/** Returns `{ companyName }`. The share lock makes a concurrent removal wait for the issue. */
async function lockActiveMembership({ database }, companyId, userId) {
  const membership = await database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .where({ companyId, userId, status: 'active' })
    .forShare('memberships')
    .first('companies.name as companyName');
  if (!membership) {
    throw new ApiError(409, 'gear_holder_not_member', `user ${userId} is not an active member`);
  }
  return membership;
}

/** Locks the items in id order, so that of two concurrent issues the second one is refused. */
async function lockItemsInStock({ database }, companyId, gearItemIds) {
  const items = await database('gearItems')
    .where({ companyId })
    .whereIn('id', gearItemIds)
    .orderBy('id')
    .forUpdate();
  const [missingId] = difference(
    gearItemIds,
    items.map(({ id }) => id),
  );
  if (missingId) throw createNotFoundError('gear item', missingId);

  const unavailableItems = items.filter(
    (item) => item.assignedTo || item.unreturned || item.retired,
  );
  if (unavailableItems.length > 0) {
    const unavailableIds = unavailableItems.map(({ id }) => id);
    throw new ApiError(409, 'gear_not_in_stock', `gear items ${unavailableIds} are not in stock`, {
      params: {
        gearItemIds: unavailableIds,
        names: unavailableItems.map(({ name }) => name).join(', '),
      },
    });
  }
}

/** Issues all of `gearItemIds` to one active member, or none of them. */
export function issueGear(outerContext, adminId, companyId, { gearItemIds, userId, dueBack }) {
  return runTransaction(outerContext, async (context) => {
    await requireCompanyAdmin(context, companyId, adminId);
    const { companyName } = await lockActiveMembership(context, companyId, userId);
    await lockItemsInStock(context, companyId, gearItemIds);

    const items = await context
      .database('gearItems')
      .whereIn('id', gearItemIds)
      .update({ assignedTo: userId, dueBack, overdueNotified: false })
      .returning('*');
    await recordGearEvents(context, items, { type: 'issued', adminId });
    await createNotifications(context, [
      {
        userId,
        event: 'gearIssued',
        targetId: items[0].id,
        params: { companyName, itemNames: items.map(({ name }) => name).join(', ') },
      },
    ]);

    const issuedItems = await queryGearItems(context)
      .whereIn('gearItems.id', gearItemIds)
      .orderBy('gearItems.name');
    return { items: issuedItems };
  });
}

export function returnGearItem(outerContext, adminId, gearItemId, { condition }) {
  return runTransaction(outerContext, async (context) => {
    const item = await lockGearItem(context, adminId, gearItemId);
    if (!item.assignedTo && !item.unreturned) {
      throw new ApiError(409, 'gear_not_issued', `gear item ${gearItemId} is not issued`);
    }
    await context
      .database('gearItems')
      .where({ id: gearItemId })
      .update({ assignedTo: null, dueBack: null, unreturned: false, condition });
    await recordGearEvents(context, [{ ...item, condition }], {
      type: 'returned',
      adminId,
    });
    return getGearItem(context, adminId, gearItemId);
  });
}
