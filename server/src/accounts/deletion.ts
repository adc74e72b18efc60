import { DAY_MS } from '@bjnav/core/time';
import type { ServerContext } from '../context';

// Users are promised 30 days. Purging after 7 leaves the operator three weeks of backups within that promise.
const PURGE_AFTER_MS = 7 * DAY_MS;

/** From here on a session of the account is told only that it was deleted, so that other devices clear it too. */
export function requestDeletion({ db, clock }: ServerContext, uid: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ deletionRequestedAt: clock.now() }).where('uid', '=', uid).execute();
    await trx.updateTable('applications').set({ nextCheckAt: null }).where('uid', '=', uid).execute();
    for (const table of ['resetCodes', 'handoffs', 'officialLinks'] as const) {
      await trx.deleteFrom(table).where('uid', '=', uid).execute();
    }
  });
}

/** Removes deleted accounts with all that they own, and secrets that have expired. */
export async function purge({ db, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('users')
    .where('deletionRequestedAt', '<=', now - PURGE_AFTER_MS)
    .execute();
  for (const table of ['sessions', 'resetCodes', 'handoffs', 'quotas', 'standInGrants'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}
