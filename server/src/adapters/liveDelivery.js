import { EventEmitter } from 'node:events';
import pg from 'pg';

const CHANNEL = 'notifications';
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 5_000;
const ALL_USERS = Symbol('allUsers');

/**
 * Tells the waiting requests of every instance that a user has new notifications, through
 * PostgreSQL LISTEN and NOTIFY on one connection outside the pool. A signal carries no data.
 */
export function createLiveDelivery({ config, logger }) {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client;
  let reconnectTimer;
  let isStopped = false;

  function logError(error) {
    if (!isStopped) logger.warn({ err: error }, 'live delivery connection failed');
  }

  function scheduleReconnect() {
    if (!isStopped) reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  async function connect() {
    const newClient = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      application_name: 'handline-live-delivery',
      keepAlive: true,
    });
    client = newClient;
    newClient.on('notification', ({ payload: userId }) => emitter.emit(userId));
    newClient.on('error', logError);
    newClient.once('end', scheduleReconnect);
    try {
      await newClient.connect();
      await newClient.query(`listen ${CHANNEL}`);
      // Signals sent while there was no connection are lost, so every subscriber reads again.
      emitter.emit(ALL_USERS);
    } catch (error) {
      logError(error);
      await newClient.end();
    }
  }

  return {
    start: connect,

    /** Calls every listener, which releases the waiting requests, and disconnects. */
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      emitter.emit(ALL_USERS);
      await client?.end();
    },

    isStopped: () => isStopped,

    /** Signals `userIds` when the transaction of `database` commits. */
    async publish(database, userIds) {
      await database.raw('select pg_notify(?, user_id) from unnest(?::text[]) as user_id', [
        CHANNEL,
        userIds,
      ]);
    },

    /** Calls `listener` when `userId` may have new notifications. Returns the unsubscriber. */
    subscribe(userId, listener) {
      emitter.on(userId, listener).on(ALL_USERS, listener);
      return () => emitter.off(userId, listener).off(ALL_USERS, listener);
    },
  };
}
