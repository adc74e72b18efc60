import type { Matcher } from './matchers';
import {
  bucketOf,
  BUCKETS_PER_LETTER,
  isLetter,
  KeyForm,
  type KeyIndex,
  MAX_KEY_LENGTH,
  OFFSET_BITS,
} from './placeIndex';
import type { Shortlist } from './shortlist';

const FORM_COSTS: Record<number, number> = {
  [KeyForm.name]: 0,
  [KeyForm.otherName]: 2,
  [KeyForm.initials]: 10,
  [KeyForm.category]: 0,
};

// One character, two letters or letters read loosely fit so many keys that only a well-known place can be meant.
const WELL_KNOWN_POSTINGS = 3000;

/** Offers the shortlist every place with a key that the text fits, less `cost`. Says whether any did. */
export function scanKeys(keys: KeyIndex, typed: string, matcher: Matcher, shortlist: Shortlist, cost = 0): boolean {
  const { bucketStart, postings, start, text, place } = keys;
  const first = typed.charCodeAt(0);
  const literal = matcher.literalLength(typed);
  const lastLiteral = typed.charCodeAt(literal - 1);
  const firstBucket = bucketOf(first, literal > 1 ? typed.charCodeAt(1) : 0);
  const endBucket = firstBucket + (isLetter(first) && literal === 1 ? BUCKETS_PER_LETTER : 1);
  const isVague = typed.length === 1 || (isLetter(first) && literal <= 2);
  const share = isVague ? Math.min(1, WELL_KNOWN_POSTINGS / (bucketStart[endBucket] - bucketStart[firstBucket])) : 1;

  let found = false;
  for (let bucket = firstBucket; bucket < endBucket; bucket++) {
    const end = bucketStart[bucket] + Math.ceil(share * (bucketStart[bucket + 1] - bucketStart[bucket]));
    for (let i = bucketStart[bucket]; i < end; i++) {
      const key = postings[i] >>> OFFSET_BITS;
      const at = start[key] + (postings[i] & MAX_KEY_LENGTH);
      if (text[at + literal - 1] !== lastLiteral) continue;
      if (!shortlist.couldTake(place[key], matcher.bestFit - cost)) break;
      const fit = matcher.fit(keys, key, at, typed);
      if (fit === 0) continue;
      found = true;
      shortlist.offer(place[key], fit - cost - FORM_COSTS[keys.form[key]]);
    }
  }
  return found;
}
