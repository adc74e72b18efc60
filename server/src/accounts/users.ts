import { randomInt, randomUUID } from 'node:crypto';
import type { Registration, User } from '@bjnav/core/api';
import { HOUR_MS } from '@bjnav/core/time';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { isoInstant } from './instant';
import { hashPassword } from './passwords';
import { spendOrRefuse } from './quotas';

// Comments show the nickname, so the first one must not come from the email address.
const FIRST_NICKNAME = { zh: '车友', en: 'Driver ' };

/** Gives the new user's uid. */
export async function createUser(
  context: ServerContext,
  { email, password, lang = 'zh' }: Registration,
  address: string,
): Promise<string> {
  const { db, clock } = context;
  await spendOrRefuse(context, { key: `register ${address}`, limit: 1000, windowMs: HOUR_MS });
  const passwordHash = await hashPassword(password);
  const nickname = `${FIRST_NICKNAME[lang]}${randomInt(1000, 10_000)}`;

  // Someone who deleted their account may start afresh without waiting for the purge.
  await db.deleteFrom('users').where('email', '=', email).where('deletionRequestedAt', 'is not', null).execute();
  const created = await db
    .insertInto('users')
    .values({ uid: randomUUID(), email, passwordHash, nickname, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('uid')
    .executeTakeFirst();
  if (!created) throw new HttpError(409, 'email_taken', 'This email address already has an account.');
  return created.uid;
}

export async function readUser({ db, clock }: ServerContext, uid: string): Promise<User> {
  const { email, nickname, deletionRequestedAt, expiresAt } = await db
    .selectFrom('users')
    .leftJoin('officialLinks', 'officialLinks.uid', 'users.uid')
    .select(['email', 'nickname', 'deletionRequestedAt', 'expiresAt'])
    .where('users.uid', '=', uid)
    .executeTakeFirstOrThrow();
  return {
    uid,
    email,
    nickname,
    officialLinked: expiresAt !== null && expiresAt > clock.now(),
    deletionRequestedAt: deletionRequestedAt === null ? null : isoInstant(deletionRequestedAt),
  };
}

export async function renameUser({ db }: ServerContext, uid: string, nickname: string): Promise<void> {
  await db.updateTable('users').set({ nickname }).where('uid', '=', uid).execute();
}
