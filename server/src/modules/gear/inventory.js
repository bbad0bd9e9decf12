import { isEmpty } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { recordGearEvents } from './history.js';
import { getGearItem, lockGearItem } from './queries.js';

/** A retry with the same `clientRequestId` applies its fields to the first item. */
export function createGearItem(outerContext, adminId, companyId, { clientRequestId, ...fields }) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    await requireCompanyAdmin(context, companyId, adminId);

    const [item] = await database('gearItems')
      .insert({ ...fields, companyId, clientRequestId, createdAt: clock.now() })
      .onConflict(['companyId', 'clientRequestId'])
      .ignore()
      .returning('*');
    if (!item) {
      const { id } = await database('gearItems').where({ companyId, clientRequestId }).first('id');
      return updateGearItem(context, adminId, id, { serial: null, ...fields });
    }

    await recordGearEvents(context, [item], { type: 'added', adminId });
    return getGearItem(context, adminId, item.id);
  });
}

function buildItemChanges(item, changes) {
  if (changes.dueBack && !item.assignedTo) {
    throw new ApiError(
      409,
      'gear_not_issued',
      `dueBack requires gear item ${item.id} to be issued`,
    );
  }
  const itemChanges = { ...changes };
  if ('dueBack' in changes && changes.dueBack !== item.dueBack) itemChanges.overdueNotified = false;
  // Retiring an issued item writes it off, for example when it is lost on a fire.
  if (changes.retired) {
    Object.assign(itemChanges, { assignedTo: null, dueBack: null, unreturned: false });
  }
  return itemChanges;
}

function listChangeEventTypes(item, updatedItem) {
  return [
    updatedItem.condition !== item.condition && 'condition_changed',
    updatedItem.retired && !item.retired && 'retired',
    !updatedItem.retired && item.retired && 'restored',
  ].filter(Boolean);
}

export function updateGearItem(outerContext, adminId, gearItemId, changes) {
  if (isEmpty(changes)) return getGearItem(outerContext, adminId, gearItemId);

  return runTransaction(outerContext, async (context) => {
    const item = await lockGearItem(context, adminId, gearItemId);
    await context
      .database('gearItems')
      .where({ id: gearItemId })
      .update(buildItemChanges(item, changes));

    const updatedItem = { ...item, ...changes };
    for (const type of listChangeEventTypes(item, updatedItem)) {
      await recordGearEvents(context, [updatedItem], { type, adminId });
    }
    return getGearItem(context, adminId, gearItemId);
  });
}
