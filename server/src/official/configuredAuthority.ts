import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import type { PermitAuthority } from './authority';
import { StandInAuthority } from './standIn/standInAuthority';

/** Beijing's traffic police offer no public API, so the demo's stand-in is the only authority there is. */
export const configuredAuthority = (context: ServerContext): PermitAuthority | null =>
  context.config.demo ? new StandInAuthority(context) : null;

export function requireAuthority(context: ServerContext): PermitAuthority {
  const authority = configuredAuthority(context);
  if (authority) return authority;
  throw new HttpError(
    409,
    'no_authority',
    'This server is not connected to a permit authority. Apply in the 北京交警 app, then record the permit on your vehicle.',
  );
}
