import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { GrantRefused, type PermitAuthority } from './authority';
import { requireAuthority } from './configuredAuthority';
import { markExpired, readGrant } from './link';

const linkExpired = (): HttpError => new HttpError(403, 'link_expired', 'The official link has expired. Link again.');

/** Calls the authority for a user. Refuses with 403 when they must link first, and 502 when the authority fails. */
export async function askAuthority<T>(
  context: ServerContext,
  uid: string,
  ask: (authority: PermitAuthority, accessToken: string) => Promise<T>,
): Promise<T> {
  const { db, clock, log } = context;
  const grant = await readGrant(db, uid);
  if (!grant) throw new HttpError(403, 'not_linked', 'Link your official account first.');
  if (grant.expiresAt <= clock.now()) throw linkExpired();

  const authority = requireAuthority(context);
  try {
    return await ask(authority, grant.accessToken);
  } catch (error) {
    if (!(error instanceof GrantRefused)) {
      log.warn({ err: error }, 'The permit authority failed');
      throw new HttpError(502, 'authority_failed', 'The permit authority did not answer. Try again.');
    }
    await markExpired(db, uid, grant);
    throw linkExpired();
  }
}
