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

/** Offers the shortlist every place with a key that the text fits, less `cost`. Says whether any did. */
export function scanKeys(keys: KeyIndex, typed: string, matcher: Matcher, shortlist: Shortlist, cost = 0): boolean {
  const { bucketStart, postings } = keys;
  const first = typed.charCodeAt(0);
  const isOpenEnded = isLetter(first) && (typed.length === 1 || matcher.anySecondLetter);
  const firstBucket = bucketOf(first, isOpenEnded ? 0 : typed.charCodeAt(1));
  let found = false;
  for (let bucket = firstBucket; bucket < firstBucket + (isOpenEnded ? BUCKETS_PER_LETTER : 1); bucket++) {
    for (let i = bucketStart[bucket]; i < bucketStart[bucket + 1]; i++) {
      const key = postings[i] >>> OFFSET_BITS;
      if (!shortlist.couldTake(keys.place[key], matcher.bestFit - cost)) break;
      const fit = matcher.fit(keys, key, keys.start[key] + (postings[i] & MAX_KEY_LENGTH), typed);
      if (fit === 0) continue;
      found = true;
      shortlist.offer(keys.place[key], fit - cost - FORM_COSTS[keys.form[key]]);
    }
  }
  return found;
}
