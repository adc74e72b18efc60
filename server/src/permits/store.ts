import {
  type PermitApplication,
  permitApplicationSchema,
  type PermitStatus,
  type ReminderChoice,
  reminderOf,
} from '@bjnav/core/api';
import { isoInstant } from '../accounts/instant';
import type { ApplicationRow } from '../db/accountTables';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

export const historyOf = (row: ApplicationRow): PermitApplication['history'] => JSON.parse(row.history);

/** The schema leaves out the columns that are the server's own business. */
export const toApplication = (row: ApplicationRow): PermitApplication =>
  permitApplicationSchema.parse({
    ...row,
    lastCheckedAt: isoInstant(row.lastCheckedAt),
    history: historyOf(row),
    simulated: row.simulated === 1,
    unannounced: row.unannounced === 1,
    reminder: reminderOf(row, { enabled: row.reminderEnabled === 1, leadDays: row.reminderLeadDays }),
  } satisfies PermitApplication);

const noSuchApplication = (): HttpError =>
  new HttpError(404, 'no_such_application', 'This account has no such application.');

export async function listApplications(db: Db, uid: string): Promise<PermitApplication[]> {
  const rows = await db
    .selectFrom('applications')
    .selectAll()
    .where('uid', '=', uid)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(toApplication);
}

export const readApplication = (db: Db, uid: string, id: string): Promise<ApplicationRow> =>
  db
    .selectFrom('applications')
    .selectAll()
    .where((eb) => eb.and({ uid, id }))
    .executeTakeFirstOrThrow(noSuchApplication);

export const saveReminder = (
  db: Db,
  uid: string,
  id: string,
  { enabled, leadDays }: ReminderChoice,
): Promise<ApplicationRow> =>
  db
    .updateTable('applications')
    .set({ reminderEnabled: Number(enabled), reminderLeadDays: leadDays })
    .where((eb) => eb.and({ uid, id }))
    .returningAll()
    .executeTakeFirstOrThrow(noSuchApplication);

/** A result that has come since the one announced stays unannounced. */
export async function markAnnounced(db: Db, uid: string, id: string, status: PermitStatus): Promise<ApplicationRow> {
  await db
    .updateTable('applications')
    .set({ unannounced: 0 })
    .where((eb) => eb.and({ uid, id, status }))
    .execute();
  return readApplication(db, uid, id);
}

export async function deleteApplication(db: Db, uid: string, id: string): Promise<void> {
  await db
    .deleteFrom('applications')
    .where((eb) => eb.and({ uid, id }))
    .returning('id')
    .executeTakeFirstOrThrow(noSuchApplication);
}
