import type { HeldPermit } from '@bjnav/core/rules';
import { InputError } from '../inputError';
import { readDate } from '../tables/readDate';
import { wordReader } from '../tables/readWord';

const readPermitType = wordReader({ withinSixRing: ['inner', '六环内'], sixRing: ['outer', '六环外'] });

/** Reads `TYPE:FROM:TO`, with `:simulated` after it for a permit from the demo's stand-in. */
export function readPermit(text: string): HeldPermit {
  const [typeName, first, last, ...marks] = text.normalize('NFKC').split(':');
  const type = readPermitType(typeName);
  const simulated = marks.join() === 'simulated';
  if (!last || (marks.length > 0 && !simulated)) {
    throw new InputError('Write a permit as its type and dates, such as withinSixRing:2027-01-04:2027-01-10.');
  }
  const [from, to] = [readDate(first), readDate(last)];
  if (from > to) throw new InputError(`The permit ends on ${to}, before it starts.`);
  return { type, from, to, ...(simulated && { simulated }) };
}
