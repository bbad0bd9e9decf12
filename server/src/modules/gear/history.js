import { selectUserSummary } from '../users/summary.js';

/** Records one event of `type` for each `gearItems` row, with that row's holder and condition. */
export async function recordGearEvents({ database, clock }, items, { type, adminId }) {
  if (items.length === 0) return;

  const createdAt = clock.now();
  await database('gearEvents').insert(
    items.map((item) => ({
      gearItemId: item.id,
      holderId: item.assignedTo,
      condition: item.condition,
      type,
      adminId,
      createdAt,
    })),
  );
}

/** Lists the events of one item, newest first. */
export function listGearEvents({ database }, gearItemId) {
  return database('gearEvents')
    .leftJoin('users as holders', 'holders.id', 'gearEvents.holderId')
    .leftJoin('users as admins', 'admins.id', 'gearEvents.adminId')
    .where({ gearItemId })
    .orderBy('gearEvents.id', 'desc')
    .select(
      'gearEvents.id',
      'type',
      'condition',
      'gearEvents.createdAt',
      selectUserSummary(database, { table: 'holders', field: 'holder' }),
      selectUserSummary(database, { table: 'admins', field: 'admin' }),
    );
}
