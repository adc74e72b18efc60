import { setImmediate } from 'node:timers/promises';
import { isPending, NO_RESULT_NOTE } from '@bjnav/core/api';
import type { ServerContext } from '../context';
import type { ApplicationRow } from '../db/accountTables';
import { HttpError } from '../http/errors';
import { CHECK_EVERY_MS, recordStatus, syncApplication } from './sync';

/** Moves a due application's next check ahead. Of several servers that try, only one gets the row. */
function claim(
  { db, clock }: ServerContext,
  { id, giveUpAt }: Pick<ApplicationRow, 'id' | 'giveUpAt'>,
): Promise<ApplicationRow | undefined> {
  const now = clock.now();
  const next = now + CHECK_EVERY_MS;
  return db
    .updateTable('applications')
    .set({ nextCheckAt: now < giveUpAt ? Math.min(next, giveUpAt) : next })
    .where('id', '=', id)
    .where('nextCheckAt', '<=', now)
    .returningAll()
    .executeTakeFirst();
}

/** An ended link, a failing authority or an application deleted meanwhile must not hold up the others. */
function passOver(error: unknown): undefined {
  if (!(error instanceof HttpError)) throw error;
}

async function check(context: ServerContext, claimed: ApplicationRow): Promise<void> {
  const row = (await syncApplication(context, claimed).catch(passOver)) ?? claimed;
  if (isPending(row.status) && context.clock.now() >= row.giveUpAt) {
    await recordStatus(context, row, { status: 'failed', note: NO_RESULT_NOTE }).catch(passOver);
  }
}

export async function pollApplications(context: ServerContext): Promise<void> {
  const due = await context.db
    .selectFrom('applications')
    .select(['id', 'giveUpAt'])
    .where('nextCheckAt', '<=', context.clock.now())
    .orderBy('nextCheckAt')
    .execute();
  for (const application of due) {
    const claimed = await claim(context, application);
    if (claimed) await check(context, claimed);
    // SQLite answers at once, so a long list would otherwise keep requests waiting until its end.
    await setImmediate();
  }
}
