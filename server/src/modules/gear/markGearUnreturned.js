import { recordGearEvents } from './history.js';

/** Marks every item that `userId` holds as unreturned. Call it before deleting the account. */
export async function markGearUnreturned(context, userId) {
  const items = await context
    .database('gearItems')
    .where({ assignedTo: userId })
    .update({ assignedTo: null, dueBack: null, unreturned: true })
    .returning(['id', 'condition']);
  await recordGearEvents(context, items, { type: 'unreturned' });
}
