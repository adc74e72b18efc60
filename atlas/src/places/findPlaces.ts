import { CENTRAL_BEIJING, type LatLng } from '@bjnav/core/geo';
import { findNearLandmark } from './findNearLandmark';
import { hasHan } from './fold';
import { clipped, fromTheStart, inAnyOrder, inFull, inOnePiece, withGaps } from './matchers';
import type { PlaceIndex } from './placeIndex';
import type { Query } from './readQuery';
import { scanKeys } from './scanKeys';
import { type Focus, Shortlist } from './shortlist';

const CITY_FOCUS: Focus = { at: CENTRAL_BEIJING, points: 10, halfM: 12_000, reachM: Infinity };
const focusOn = (at: LatLng): Focus => ({ at, points: 24, halfM: 3000, reachM: Infinity });

// What a reading that is not quite what was typed loses.
const REWORDED_COST = 14;
const SOUNDALIKE_COST = 25;
// Scattered characters that trail the best result by more than this are chance.
const SCATTERED_BEHIND = 25;

/** The numbers of the best places, best first. Freer readings are tried only when no name holds the text as typed. */
export function findPlaces(index: PlaceIndex, { text, words, translated, sound }: Query, near?: LatLng): number[] {
  if (!text) return [];
  const { keys } = index;
  const shortlist = new Shortlist(index, near ? focusOn(near) : CITY_FOCUS);
  const listed = (): number[] => shortlist.candidates.map(({ place }) => place);

  const readings = [...new Set([text, translated, words.join('')])];
  const costOf = (reading: string): number => (reading === text ? 0 : REWORDED_COST);
  let found = false;
  for (const reading of readings) {
    // 北京南站 is a name, not 南站 in Beijing, so it does not ask for 立水桥南站.
    const matcher = found && reading !== translated ? inFull : inOnePiece;
    if (scanKeys(keys, reading, matcher, shortlist, costOf(reading))) found = true;
  }
  shortlist.narrowTo(SCATTERED_BEHIND);
  for (const reading of readings) {
    if (reading.length >= (hasHan(reading) ? 2 : 5)) scanKeys(keys, reading, withGaps, shortlist, costOf(reading));
  }
  if (found) return listed();

  if (words.length > 1) scanKeys(keys, words[0], inAnyOrder(words), shortlist);
  if (hasHan(text)) scanKeys(keys, sound, fromTheStart, shortlist, SOUNDALIKE_COST);
  else scanKeys(keys, text, clipped, shortlist);

  const all = [...shortlist.candidates, ...findNearLandmark(index, words, shortlist.focus)].sort(
    (a, b) => b.score - a.score,
  );
  return [...new Set(all.map(({ place }) => place))];
}
