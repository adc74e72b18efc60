import type { Db } from '../db/database';

/**
 * Makes one change to rules or points, all or nothing, and one at a time across servers.
 * `write` stamps its rows with `changedAt`, and says whether it changed anything.
 */
export async function changeReference<T extends { changed: boolean }>(
  db: Db,
  nowMs: number,
  write: (transaction: Db, changedAt: number) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (transaction) => {
    // An update that alters nothing takes the row's lock on both databases.
    const state = await transaction
      .updateTable('referenceState')
      .set({ id: 1 })
      .returning(['changedAt', 'firstChangedAt'])
      .executeTakeFirstOrThrow();
    const changedAt = Math.max(nowMs, state.changedAt + 1);
    const outcome = await write(transaction, changedAt);
    if (outcome.changed) {
      const firstChangedAt = state.firstChangedAt ?? changedAt;
      await transaction.updateTable('referenceState').set({ changedAt, firstChangedAt }).execute();
    }
    return outcome;
  });
}
