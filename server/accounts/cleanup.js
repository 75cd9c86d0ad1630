// Reclaims space only: every query already ignores expired rows.
import {MS_PER_HOUR} from '@yolkasa/books/durations';
import {SESSION_IDLE_TIMEOUT_MS} from './sessions.js';

export async function deleteExpiredRows({db, clock}) {
  const now = clock.now();
  await db('quotaUses').where('expiresAt', '<=', new Date(now)).delete();
  await db('resetCodes').where('expiresAt', '<=', new Date(now)).delete();
  await db('sessions')
    .where('lastUsedAt', '<=', new Date(now - SESSION_IDLE_TIMEOUT_MS))
    .delete();
}

export function scheduleCleanup(server) {
  const timer = setInterval(
    () =>
      deleteExpiredRows(server.services).catch(error =>
        server.log.error(error),
      ),
    MS_PER_HOUR,
  );
  server.addHook('onClose', async () => clearInterval(timer));
}
