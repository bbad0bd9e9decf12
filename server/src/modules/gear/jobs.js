import { groupBy } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { getOverdueCutoffDate } from './dueDates.js';

/** Flags and returns the newly overdue items. A concurrent sweep waits and then matches none. */
async function claimOverdueItems({ database, clock }) {
  const { rows } = await database.raw(
    `update gear_items set overdue_notified = true
     from companies, users
     where companies.id = gear_items.company_id and users.id = gear_items.assigned_to
       and due_back < ? and not overdue_notified
     returning gear_items.id, gear_items.name, company_id, assigned_to, due_back,
       companies.name as company_name, users.display_name as holder_name,
       array(select user_id from company_admins where company_id = companies.id) as admin_ids`,
    [getOverdueCutoffDate(clock)],
  );
  return rows;
}

/** Builds the reminders for `items`, which share a company, a holder and a due date. */
function buildReminders(items) {
  const [{ id: targetId, companyId, companyName, assignedTo, holderName, dueBack, adminIds }] =
    items;
  const params = { dueDate: dueBack, itemNames: items.map(({ name }) => name).join(', ') };
  return [
    { userId: assignedTo, event: 'gearOverdue', targetId, params: { ...params, companyName } },
    ...adminIds.map((userId) => ({
      userId,
      event: 'memberGearOverdue',
      targetId,
      companyId,
      actorId: assignedTo,
      params: { ...params, holderName },
    })),
  ];
}

function sendOverdueGearReminders(outerContext) {
  return runTransaction(outerContext, async (context) => {
    const items = await claimOverdueItems(context);
    const groups = groupBy(items, (item) => `${item.companyId} ${item.assignedTo} ${item.dueBack}`);
    await createNotifications(context, Object.values(groups).flatMap(buildReminders));
  });
}

export const gearJobs = {
  // 17:00 to 23:00 UTC is daytime in every US time zone.
  sendOverdueGearReminders: { schedule: '7 17-23 * * *', run: sendOverdueGearReminders },
};
