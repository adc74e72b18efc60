import { MINUTE_MS } from '@bjnav/core/time';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { digest } from './secrets';

/** How often something may happen. The count is in the database, so it holds across servers and restarts. */
export interface Quota {
  key: string;
  limit: number;
  windowMs: number;
}

const tooOften = ({ windowMs }: Quota): HttpError =>
  new HttpError(429, 'too_many_attempts', `Too many attempts. Try again in ${windowMs / MINUTE_MS} minutes.`);

/** Counts one use, and says whether it was within the limit. */
export async function spend({ db, clock }: ServerContext, { key, limit, windowMs }: Quota): Promise<boolean> {
  const now = clock.now();
  const lapsed = sql`quotas.expires_at <= ${now}`;
  const { used } = await db
    .insertInto('quotas')
    .values({ keyHash: digest(key), used: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        used: sql`case when ${lapsed} then 1 else quotas.used + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else quotas.expires_at end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  return used <= limit;
}

export async function spendOrRefuse(context: ServerContext, quota: Quota): Promise<void> {
  if (!(await spend(context, quota))) throw tooOften(quota);
}

export async function refuseIfSpent({ db, clock }: ServerContext, quotas: Quota[]): Promise<void> {
  const spent = await db
    .selectFrom('quotas')
    .select('used')
    .where('expiresAt', '>', clock.now())
    .where((eb) => eb.or(quotas.map(({ key, limit }) => eb('keyHash', '=', digest(key)).and('used', '>=', limit))))
    .executeTakeFirst();
  if (spent) throw tooOften(quotas[0]);
}

export async function refill({ db }: ServerContext, { key }: Quota): Promise<void> {
  await db.deleteFrom('quotas').where('keyHash', '=', digest(key)).execute();
}
