import { HANDOFF_RETURNS, type HandoffProof, type HandoffRequest, type OfficialLink } from '@bjnav/core/api';
import { MINUTE_MS } from '@bjnav/core/time';
import { digest, newToken } from '../accounts/secrets';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import type { Grant } from './authority';
import { configuredAuthority, requireAuthority } from './configuredAuthority';

const HANDOFF_MS = 15 * MINUTE_MS;

export const readGrant = (db: Db, uid: string): Promise<Grant | undefined> =>
  db.selectFrom('officialLinks').select(['accessToken', 'expiresAt']).where('uid', '=', uid).executeTakeFirst();

export async function readLink(context: ServerContext, uid: string): Promise<OfficialLink> {
  const authority = configuredAuthority(context);
  if (!authority) return { state: 'unavailable', simulated: false };
  const { simulated } = authority;
  const grant = await readGrant(context.db, uid);
  if (!grant) return { state: 'unlinked', simulated };
  return { state: grant.expiresAt > context.clock.now() ? 'linked' : 'expired', simulated };
}

/** Gives the address of the authority's consent page. */
export async function startHandoff(
  context: ServerContext,
  uid: string,
  { client, lang }: HandoffRequest,
): Promise<string> {
  const authority = requireAuthority(context);
  const state = newToken();
  const returnUrl = HANDOFF_RETURNS[client];
  const handoff = { stateHash: digest(state), returnUrl, expiresAt: context.clock.now() + HANDOFF_MS };
  await context.db
    .insertInto('handoffs')
    .values({ uid, ...handoff })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(handoff))
    .execute();
  return authority.authorizeUrl({ state, returnUrl, lang });
}

/** Only the user who started a handoff can finish it, and only once, so a forwarded consent page links nobody. */
export async function finishHandoff(context: ServerContext, uid: string, proof: HandoffProof): Promise<void> {
  const { db, clock } = context;
  const handoff = await db
    .deleteFrom('handoffs')
    .where('uid', '=', uid)
    .where('stateHash', '=', digest(proof.state))
    .where('expiresAt', '>', clock.now())
    .returning('returnUrl')
    .executeTakeFirst();
  const grant = handoff && (await requireAuthority(context).exchange(proof, handoff.returnUrl));
  if (!grant) throw new HttpError(400, 'bad_handoff', 'The authorization is wrong, used or expired. Link again.');

  await db
    .insertInto('officialLinks')
    .values({ uid, ...grant })
    .onConflict((conflict) => conflict.column('uid').doUpdateSet(grant))
    .execute();
}

export async function unlink(db: Db, uid: string): Promise<void> {
  await db.deleteFrom('officialLinks').where('uid', '=', uid).execute();
}

/** Leaves alone a newer grant that has replaced this one meanwhile. */
export async function markExpired(db: Db, uid: string, { accessToken }: Grant): Promise<void> {
  await db
    .updateTable('officialLinks')
    .set({ expiresAt: 0 })
    .where('uid', '=', uid)
    .where('accessToken', '=', accessToken)
    .execute();
}
