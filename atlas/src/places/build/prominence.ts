import { distanceM } from '@bjnav/core/geo';
import { hasHan } from '../fold';
import { hasNickname } from './everydayNames';
import { KINDS, LANDMARK_KINDS, STATION_KINDS } from './kinds';
import { coreOf } from './nameParts';
import { groupBy, type Place } from './place';

const BORROWING_REACH_M = 2000;
const LONGEST_BORROWED_NAME = 10;
// A name with more bearers than this is a chain's or a common noun.
const MOST_NAMESAKES = 12;
// 望京医院 is no evidence that 望京公园 is well known, though 天坛医院 is some for 天坛公园.
const SHARE_WITHOUT_KIND_WORD = 0.3;
const FOR_AN_ENGLISH_NAME = 2;
const FOR_A_NICKNAME = 5;
const FOR_EACH_DOUBLING = 2.5;
const MOST_DOUBLINGS = 5;

interface Lender {
  place: Place;
  core: string;
  share: number;
}

function lendersOf(place: Place): Lender[] {
  const lenders: Lender[] = [];
  for (const name of LANDMARK_KINDS.has(place.kind) ? [place.name, ...place.otherNames] : [place.name]) {
    const [start, end] = coreOf(name);
    const core = name.slice(start, end);
    if (!hasHan(core) || lenders.some((lender) => lender.core === core)) continue;
    lenders.push({ place, core, share: end < name.length ? SHARE_WITHOUT_KIND_WORD : 1 });
  }
  return lenders;
}

const isNear = (lender: Place, other: Place): boolean =>
  distanceM(lender, other) <= lender.kind.spanM + BORROWING_REACH_M;

/** A station beside the landmark whose name it bears is a borrower itself. */
const trueOwners = (namesakes: readonly Lender[]): Lender[] =>
  namesakes.filter(
    ({ place }) =>
      !STATION_KINDS.has(place.kind) ||
      !namesakes.some((other) => LANDMARK_KINDS.has(other.place.kind) && isNear(other.place, place)),
  );

/** A small number for two characters, to rule most positions out before any text is cut. */
const pairAt = (text: string, at: number): number => (text.charCodeAt(at) << 14) ^ text.charCodeAt(at + 1);

/** How many places nearby carry each place's name in theirs, as 天坛东门 and 天坛医院 do. */
function countBorrowers(places: readonly Place[]): Map<Place, number> {
  const lenders = [...groupBy(places.flatMap(lendersOf), ({ core }) => core).values()]
    .filter((namesakes) => namesakes.length <= MOST_NAMESAKES)
    .flatMap(trueOwners);
  const byCore = groupBy(lenders, ({ core }) => core);
  const openings = new Set(lenders.map(({ core }) => pairAt(core, 0)));
  const counts = new Map<Place, number>();
  for (const borrower of places) {
    const { name } = borrower;
    for (let from = 0; from < name.length - 1; from++) {
      if (!openings.has(pairAt(name, from))) continue;
      for (let to = from + 2; to <= Math.min(name.length, from + LONGEST_BORROWED_NAME); to++) {
        for (const { place, share } of byCore.get(name.slice(from, to)) ?? []) {
          if (place.name === name || !isNear(place, borrower)) continue;
          counts.set(place, (counts.get(place) ?? 0) + (name.includes(place.name) ? 1 : share));
        }
      }
    }
  }
  return counts;
}

/** The places with their points for being well known, from the most prominent down. */
export function rankByProminence(places: readonly Place[]): { place: Place; prominence: number }[] {
  const borrowers = countBorrowers(places);
  return places
    .map((place) => {
      const { kind, standing, name, nameEn } = place;
      const forBorrowers = FOR_EACH_DOUBLING * Math.min(MOST_DOUBLINGS, Math.log2(1 + (borrowers.get(place) ?? 0)));
      const forNames =
        (nameEn && kind !== KINDS.road ? FOR_AN_ENGLISH_NAME : 0) + (hasNickname(name) ? FOR_A_NICKNAME : 0);
      // A bus stop or a shop with a famous name is not what made it famous.
      const credit = Math.min(1, kind.weight / KINDS.park.weight);
      return { place, prominence: kind.weight + standing + credit * (forBorrowers + forNames) };
    })
    .sort((a, b) => b.prominence - a.prominence);
}
