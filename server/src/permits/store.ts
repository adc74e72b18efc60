import { type PermitApplication, type PermitStatus, type ReminderChoice, reminderInstant } from '@bjnav/core/api';
import { isoInstant } from '../accounts/instant';
import type { ApplicationRow } from '../db/accountTables';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';

export const historyOf = (row: Pick<ApplicationRow, 'history'>): PermitApplication['history'] =>
  JSON.parse(row.history);

export function toApplication(row: ApplicationRow): PermitApplication {
  const { id, uid, vehicleId, plate, permitType, requestedStart, days } = row;
  const { status, note, officialRef, validFrom, validTo, reminderLeadDays: leadDays } = row;
  const enabled = row.reminderEnabled === 1;
  const scheduledAt =
    enabled && status === 'approved' && validTo ? isoInstant(reminderInstant(validTo, leadDays)) : null;
  return {
    ...{ id, uid, vehicleId, plate, permitType, requestedStart, days },
    ...{ status, note, officialRef, validFrom, validTo },
    lastCheckedAt: isoInstant(row.lastCheckedAt),
    history: historyOf(row),
    simulated: row.simulated === 1,
    unannounced: row.unannounced === 1,
    reminder: { applicationId: id, enabled, leadDays, scheduledAt },
  };
}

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
