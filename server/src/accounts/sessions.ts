import { DAY_MS } from '@bjnav/core/time';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { digest, newToken } from './secrets';

/** A session ends this long after its last use. */
const IDLE_MS = 90 * DAY_MS;

export interface Session {
  uid: string;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that need an account. */
    session: Session;
  }
}

export async function openSession({ db, clock }: ServerContext, uid: string): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), uid, expiresAt: clock.now() + IDLE_MS })
    .execute();
  return token;
}

export async function requireSession({ db, clock }: ServerContext, request: FastifyRequest): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new HttpError(401, 'sign_in_required', 'Sign in first.');

  const now = clock.now();
  const tokenHash = digest(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.uid', 'sessions.uid')
    .select(['sessions.uid', 'expiresAt', 'deletionRequestedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!session) throw new HttpError(401, 'sign_in_required', 'The session has ended. Sign in again.');
  if (session.deletionRequestedAt !== null)
    throw new HttpError(401, 'account_deleted', 'This account has been deleted.');

  // Renewing once a day keeps most reads free of writes.
  if (session.expiresAt < now + IDLE_MS - DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: now + IDLE_MS })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { uid: session.uid, tokenHash };
}

export async function closeSession({ db }: ServerContext, { tokenHash }: Session): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
