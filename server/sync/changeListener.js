// Wakes long polls through PostgreSQL's LISTEN/NOTIFY, whichever server process made the change.
import {EventEmitter} from 'node:events';
import pg from 'pg';

const CHANNEL = 'business_changed';
const RECONNECT_DELAY_MS = 1000;

/** Inside a transaction, the notification is delivered at commit. */
export const notifyBusiness = (db, businessId) =>
  db.raw('select pg_notify(?, ?)', [CHANNEL, businessId]);

export async function startChangeListener(db, logger) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const notifyAllSubscribers = () =>
    emitter.eventNames().forEach(businessId => emitter.emit(businessId));
  let client;
  let reconnectTimer;
  let isStopped = false;

  async function connect() {
    client = new pg.Client(db.client.config.connection);
    client.on('notification', ({payload}) => emitter.emit(payload));
    client.on('error', error =>
      logger.warn({code: error.code}, 'The LISTEN connection failed.'),
    );
    client.once('end', () => {
      if (!isStopped) {
        reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Notifications sent while disconnected are lost, so every waiting request checks again.
      notifyAllSubscribers();
    } catch (error) {
      logger.warn(
        {code: error.code},
        'The LISTEN connection could not be opened.',
      );
      await client.end();
    }
  }

  await connect();
  return {
    /** Calls `listener` at the business's next change. Returns the unsubscribe function. */
    subscribe(businessId, listener) {
      emitter.once(businessId, listener);
      return () => emitter.off(businessId, listener);
    },
    isStopped: () => isStopped,
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      notifyAllSubscribers();
      await client.end();
    },
  };
}
