import type { HeldPermit, PermitType } from '@bjnav/core/rules';
import { InputError, quoted } from '../inputError';
import { plainWord } from '../tables/columns';
import { readDate } from '../tables/readDate';

const PERMIT_TYPES = new Map<string, PermitType>([
  ['withinsixring', 'withinSixRing'],
  ['六环内', 'withinSixRing'],
  ['sixring', 'sixRing'],
  ['六环外', 'sixRing'],
]);

/** Reads `TYPE:FROM:TO`, with `:simulated` after it for a permit from the demo's stand-in. */
export function readPermit(text: string): HeldPermit {
  const [typeName, first, last, ...marks] = text.normalize('NFKC').split(':');
  const type = PERMIT_TYPES.get(plainWord(typeName));
  if (!type) throw new InputError(`${quoted(typeName)} is not a permit type. Use withinSixRing or sixRing.`);
  const simulated = marks.join() === 'simulated';
  if (!last || (marks.length > 0 && !simulated)) {
    throw new InputError('Write a permit as its type and dates, such as withinSixRing:2027-01-04:2027-01-10.');
  }
  const [from, to] = [readDate(first), readDate(last)];
  if (from > to) throw new InputError(`The permit ends on ${to}, before it starts.`);
  return { type, from, to, ...(simulated && { simulated }) };
}
