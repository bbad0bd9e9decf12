import { createValidationError } from '../../http/ApiError.js';
import { MAX_PAGE_SIZE } from '../../http/schemas.js';
import { buildAlerts, selectAlertRows } from './alerts.js';

const INVALID_TEXT_REPRESENTATION = '22P02';

// A cursor is a PostgreSQL snapshot: the set of transactions that had committed when it was
// taken. A timestamp or a sequence number would skip a transaction that starts before a poll and
// commits after a later one; that transaction is absent from the snapshot, so it is not skipped.

async function takeSnapshot({ database }) {
  const { rows } = await database.raw('select pg_current_snapshot()::text as snapshot');
  return rows[0].snapshot;
}

async function listRowsBetween(context, user, previousSnapshot, snapshot) {
  try {
    return await selectAlertRows(context)
      .where('notifications.userId', user.id)
      // The session can be revoked while its request waits.
      .whereExists(context.database('sessions').where('sessions.id', user.sessionId))
      .whereRaw(
        `transaction_id >= pg_snapshot_xmin(:previousSnapshot)
         and not pg_visible_in_snapshot(transaction_id, :previousSnapshot)
         and pg_visible_in_snapshot(transaction_id, :snapshot)`,
        { previousSnapshot, snapshot },
      )
      .orderBy('notifications.createdAt', 'desc')
      .limit(MAX_PAGE_SIZE);
  } catch (error) {
    if (error.code !== INVALID_TEXT_REPRESENTATION) throw error;
    throw createValidationError({ cursor: 'cursor must be a nextCursor of this route' });
  }
}

async function readAlerts(context, user, cursor) {
  const nextCursor = await takeSnapshot(context);
  const rows = await listRowsBetween(context, user, cursor, nextCursor);
  return { items: await buildAlerts(context, rows.toReversed()), nextCursor };
}

/**
 * Returns the alerts committed since `cursor`, oldest first. When there are none, it waits for one
 * until `waitSeconds` pass, `abortSignal` aborts or the server stops, holding no connection.
 * Without a cursor it returns at once with the cursor to start from.
 */
export async function pollAlerts(context, user, { cursor, waitSeconds }, abortSignal) {
  if (!cursor) return { items: [], nextCursor: await takeSnapshot(context) };

  const { liveDelivery } = context;
  let endWait;
  const waitEnded = new Promise((resolve) => {
    endWait = resolve;
  });
  // Subscribing before the first read leaves no interval in which a commit is missed.
  const unsubscribe = liveDelivery.subscribe(user.id, endWait);
  const timer = setTimeout(endWait, waitSeconds * 1000);
  abortSignal.addEventListener('abort', endWait);
  try {
    const page = await readAlerts(context, user, cursor);
    if (page.items.length > 0 || waitSeconds === 0 || liveDelivery.isStopped()) return page;

    await waitEnded;
    return abortSignal.aborted ? page : await readAlerts(context, user, page.nextCursor);
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}
