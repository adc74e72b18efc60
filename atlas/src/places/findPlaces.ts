import { CENTRAL_BEIJING, type LatLng } from '@bjnav/core/geo';
import { findNearLandmark } from './findNearLandmark';
import { hasHan } from './fold';
import { clipped, inAnyOrder, inOnePiece, withGaps } from './matchers';
import type { PlaceIndex } from './placeIndex';
import type { Query } from './readQuery';
import { scanKeys } from './scanKeys';
import { type Focus, Shortlist } from './shortlist';

const CITY_FOCUS: Focus = { at: CENTRAL_BEIJING, points: 10, halfM: 12_000, reachM: Infinity };
const focusOn = (at: LatLng): Focus => ({ at, points: 24, halfM: 3000, reachM: Infinity });

// What a reading that is not quite what was typed loses.
const REWORDED_COST = 14;
const SOUNDALIKE_COST = 25;

/** The numbers of the best places, best first. Freer readings are tried only when no name holds the text as typed. */
export function findPlaces(index: PlaceIndex, { text, words, translated, sound }: Query, near?: LatLng): number[] {
  if (!text) return [];
  const { keys } = index;
  const shortlist = new Shortlist(index, near ? focusOn(near) : CITY_FOCUS);
  const listed = (): number[] => shortlist.candidates.map(({ place }) => place);

  let found = false;
  for (const reading of new Set([text, words.join(''), translated])) {
    const cost = reading === text ? 0 : REWORDED_COST;
    found = scanKeys(keys, reading, inOnePiece, shortlist, cost) || found;
    if (reading.length >= (hasHan(reading) ? 2 : 5)) scanKeys(keys, reading, withGaps, shortlist, cost);
  }
  if (found) return listed();

  if (words.length > 1) scanKeys(keys, words[0], inAnyOrder(words), shortlist);
  if (hasHan(text)) scanKeys(keys, sound, inOnePiece, shortlist, SOUNDALIKE_COST);
  else scanKeys(keys, text, clipped, shortlist);

  const all = [...shortlist.candidates, ...findNearLandmark(index, words, shortlist.focus)].sort(
    (a, b) => b.score - a.score,
  );
  return [...new Set(all.map(({ place }) => place))];
}
