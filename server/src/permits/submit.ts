import { randomUUID } from 'node:crypto';
import type { ApplicationInput, PermitOffer } from '@bjnav/core/api';
import { HOUR_MS } from '@bjnav/core/time';
import { isoInstant } from '../accounts/instant';
import { spendOrRefuse } from '../accounts/quotas';
import type { ServerContext } from '../context';
import type { ApplicationRow } from '../db/accountTables';
import { HttpError } from '../http/errors';
import { askAuthority } from '../official/askAuthority';
import { requireAuthority } from '../official/configuredAuthority';
import { readVehicle } from '../vehicles/store';
import { scheduleFrom, syncApplication } from './sync';

export const readOffer = (context: ServerContext, uid: string): Promise<PermitOffer> =>
  askAuthority(context, uid, (authority, accessToken) => authority.offer(accessToken));

function requireOnOffer({ startDates, days }: PermitOffer, input: ApplicationInput): void {
  if (startDates.includes(input.requestedStart) && days.includes(input.days)) return;
  const message = `A permit can start on ${startDates.join(', ')} and run ${days.join(' or ')} days.`;
  throw new HttpError(409, 'not_on_offer', message);
}

/**
 * Stores the application, then files it under its id. A repeat finds the stored one, and one that was cut short
 * is finished by the retry or the next poll, so the authority never gets it twice.
 */
export async function submitApplication(
  context: ServerContext,
  uid: string,
  input: ApplicationInput,
): Promise<ApplicationRow> {
  const { db, clock } = context;
  const offer = await readOffer(context, uid);
  const { plate, nonlocal } = await readVehicle(db, uid, input.vehicleId);
  if (!nonlocal) throw new HttpError(409, 'permit_not_needed', 'A vehicle with Beijing plates needs no entry permit.');

  const { permitType, requestedStart, days, requestId = randomUUID() } = input;
  const duplicateKey = [plate, permitType, requestedStart, days].join(' ');
  const stored = db
    .selectFrom('applications')
    .selectAll()
    .where('uid', '=', uid)
    .where((eb) => eb.or({ requestId, duplicateKey }));

  if (!(await stored.executeTakeFirst())) {
    requireOnOffer(offer, input);
    await spendOrRefuse(context, { key: `apply ${uid}`, limit: 60, windowMs: HOUR_MS });
    const now = clock.now();
    await db
      .insertInto('applications')
      .values({
        ...input,
        ...{ id: randomUUID(), uid, plate, requestId, duplicateKey },
        ...scheduleFrom(now),
        simulated: Number(requireAuthority(context).simulated),
        status: 'submitted',
        history: JSON.stringify([{ status: 'submitted', at: isoInstant(now) }]),
        createdAt: now,
        lastCheckedAt: now,
        unannounced: 0,
        reminderEnabled: 0,
        reminderLeadDays: 1,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }

  const row = await stored.executeTakeFirstOrThrow();
  return row.officialRef ? row : syncApplication(context, row);
}
