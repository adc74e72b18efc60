import { isPending, type PermitStatus } from '@bjnav/core/api';
import { DAY_MS, MINUTE_MS } from '@bjnav/core/time';
import { isoInstant } from '../accounts/instant';
import type { ServerContext } from '../context';
import type { ApplicationRow } from '../db/accountTables';
import { askAuthority } from '../official/askAuthority';
import { historyOf, readApplication } from './store';

export const CHECK_EVERY_MS = 30 * MINUTE_MS;
const GIVE_UP_AFTER_MS = 7 * DAY_MS;

export const scheduleFrom = (now: number): Pick<ApplicationRow, 'nextCheckAt' | 'giveUpAt'> => ({
  nextCheckAt: now + CHECK_EVERY_MS,
  giveUpAt: now + GIVE_UP_AFTER_MS,
});

/** What else changes when an application enters a status. */
function onEntering(status: PermitStatus, row: ApplicationRow, now: number): Partial<ApplicationRow> {
  const history = JSON.stringify([...historyOf(row), { status, at: isoInstant(now) }]);
  if (isPending(status)) return { history, unannounced: 0, ...(!isPending(row.status) && scheduleFrom(now)) };
  return { history, unannounced: 1, nextCheckAt: null, ...(status !== 'approved' && { duplicateKey: null }) };
}

/** Writes nothing if the status has moved on since `row` was read, so that two writers record a result once. */
export async function recordStatus(
  { db, clock }: ServerContext,
  row: ApplicationRow,
  change: Partial<ApplicationRow> & { status: PermitStatus },
): Promise<ApplicationRow> {
  await db
    .updateTable('applications')
    .set({ ...change, ...(change.status !== row.status && onEntering(change.status, row, clock.now())) })
    .where('id', '=', row.id)
    .where('history', '=', row.history)
    .execute();
  return readApplication(db, row.uid, row.id);
}

/** Replaces the status and dates by the authority's, first filing an application that it has not confirmed. */
export async function syncApplication(context: ServerContext, row: ApplicationRow): Promise<ApplicationRow> {
  const { id, uid, plate, permitType, requestedStart, days, officialRef } = row;
  const record = await askAuthority(context, uid, (authority, accessToken) =>
    officialRef
      ? authority.lookUp(accessToken, officialRef)
      : authority.file(accessToken, { id, plate, permitType, requestedStart, days }),
  );
  const grantedOtherDays = record.validFrom !== null && record.validFrom !== requestedStart;
  return recordStatus(context, row, {
    ...record,
    lastCheckedAt: context.clock.now(),
    ...(grantedOtherDays && { duplicateKey: null }),
  });
}
