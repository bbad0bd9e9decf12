import DataLoader from 'dataloader';
import { map, memoize, times } from 'lodash-es';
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

/**
 * Returns one page per poll, with the same statements for any number of polls. A session that
 * was revoked while its request waited gets an empty page.
 *
 * @param {{ sessionId: string, cursor: string }[]} polls
 */
async function readAlertPages(context, polls) {
  const nextCursor = await takeSnapshot(context);
  const rows = await selectAlertRows(context)
    .join('sessions', 'sessions.userId', 'notifications.userId')
    .joinRaw(
      `join unnest(?::uuid[], ?::pg_snapshot[], ?::int[]) as polls (session_id, snapshot, poll_index)
       on polls.session_id = sessions.id`,
      [map(polls, 'sessionId'), map(polls, 'cursor'), times(polls.length)],
    )
    .whereRaw(
      `transaction_id >= pg_snapshot_xmin(polls.snapshot)
       and not pg_visible_in_snapshot(transaction_id, polls.snapshot)
       and pg_visible_in_snapshot(transaction_id, ?)`,
      [nextCursor],
    )
    .orderBy('notifications.createdAt')
    .select('pollIndex');

  const alerts = await buildAlerts(context, rows);
  const alertLists = polls.map(() => []);
  rows.forEach(({ pollIndex }, rowIndex) => alertLists[pollIndex].push(alerts[rowIndex]));
  return alertLists.map((items) => ({ items: items.slice(-MAX_PAGE_SIZE), nextCursor }));
}

/** Batches the reads of the requests that one callout wakes together. */
const getPageLoader = memoize(
  (context) => new DataLoader((polls) => readAlertPages(context, polls), { cache: false }),
);

/** Reads outside a batch, so that an invalid `cursor` fails only its own request. */
async function readFirstPage(context, poll) {
  try {
    const [page] = await readAlertPages(context, [poll]);
    return page;
  } catch (error) {
    if (error.code !== INVALID_TEXT_REPRESENTATION) throw error;
    throw createValidationError({ cursor: 'cursor must be a nextCursor of this route' });
  }
}

/**
 * Returns the alerts committed since `cursor`, oldest first. When there are none, it waits for one
 * until `waitSeconds` pass, `abortSignal` aborts or the server stops, holding no connection.
 * Without a cursor it returns at once with the cursor to start from.
 */
export async function pollAlerts(context, user, { cursor, waitSeconds }, abortSignal) {
  if (!cursor) return { items: [], nextCursor: await takeSnapshot(context) };

  const { liveDelivery } = context;
  const { sessionId } = user;
  let endWait;
  const waitEnded = new Promise((resolve) => {
    endWait = resolve;
  });
  // Subscribing before the first read leaves no interval in which a commit is missed.
  const unsubscribe = liveDelivery.subscribe(user.id, endWait);
  const timer = setTimeout(endWait, waitSeconds * 1000);
  abortSignal.addEventListener('abort', endWait);
  try {
    const page = await readFirstPage(context, { sessionId, cursor });
    if (page.items.length > 0 || waitSeconds === 0 || liveDelivery.isStopped()) return page;

    await waitEnded;
    if (abortSignal.aborted) return page;
    return await getPageLoader(context).load({ sessionId, cursor: page.nextCursor });
  } finally {
    unsubscribe();
    clearTimeout(timer);
  }
}
