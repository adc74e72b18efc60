import { positionOf } from './describePlace';
import { hasHan } from './fold';
import { inFull, inOnePiece } from './matchers';
import type { PlaceIndex } from './placeIndex';
import { scanKeys } from './scanKeys';
import { type Candidate, type Focus, Shortlist } from './shortlist';

const LONGEST_LANDMARK_PIECES = 10;
const NEIGHBOURHOOD_M = 2000;
const FOR_EACH_CHARACTER = 3;
const NEARBY_COST = 22;
const LANDMARK_ALONE_COST = 75;

interface Split {
  landmark: string;
  rest: string;
}

/** Every way to take a landmark's name off one end: at the spaces, or anywhere in Chinese typed without any. */
function splitsOf(words: readonly string[]): Split[] {
  const pieces = words.length === 1 && hasHan(words[0]) ? [...words[0]] : words;
  const splits: Split[] = [];
  for (let count = 1; count < pieces.length && count <= LONGEST_LANDMARK_PIECES; count++) {
    splits.push(
      { landmark: pieces.slice(0, count).join(''), rest: pieces.slice(count).join('') },
      { landmark: pieces.slice(-count).join(''), rest: pieces.slice(0, -count).join('') },
    );
  }
  return splits.filter(({ landmark }) => landmark.length > 1);
}

/** Reads `望京 麦当劳` as one place near another. For `建国路88号`, whose number the map lacks, it gives the road. */
export function findNearLandmark(index: PlaceIndex, words: readonly string[], focus: Focus): Candidate[] {
  const [best] = splitsOf(words)
    .flatMap((split) => {
      const named = new Shortlist(index, focus, 1);
      scanKeys(index.keys, split.landmark, inFull, named);
      return named.candidates.map((candidate) => ({ ...split, ...candidate }));
    })
    .sort((a, b) => b.score - a.score + FOR_EACH_CHARACTER * (b.landmark.length - a.landmark.length));
  if (!best) return [];

  const reachM = index.spanM[best.place] + NEIGHBOURHOOD_M;
  const nearby = new Shortlist(index, { at: positionOf(index, best.place), points: 24, halfM: reachM / 3, reachM });
  if (best.rest.length > 1) scanKeys(index.keys, best.rest, inOnePiece, nearby, NEARBY_COST);
  // Almost any text holds some place's initials or two-character name by chance.
  const leadsQuery =
    words.join('').startsWith(best.landmark) && best.landmark.length >= (hasHan(best.landmark) ? 3 : 6);
  const isSure = leadsQuery || nearby.candidates.length > 0;
  return [...nearby.candidates, ...(isSure ? [{ place: best.place, score: best.score - LANDMARK_ALONE_COST }] : [])];
}
