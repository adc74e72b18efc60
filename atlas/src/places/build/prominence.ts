import { distanceM } from '@bjnav/core/geo';
import { hasHan } from '../fold';
import { hasNickname } from './everydayNames';
import { KINDS } from './kinds';
import { coreOf } from './nameParts';
import { groupBy, type Place } from './place';

const BORROWING_REACH_M = 2000;
const LONGEST_BORROWED_NAME = 10;
// A name with more bearers than this is a chain's or a common noun.
const MOST_NAMESAKES = 12;
const FOR_AN_ENGLISH_NAME = 2;
const FOR_A_NICKNAME = 5;
const FOR_EACH_DOUBLING = 2.5;
const MOST_DOUBLINGS = 5;

/** How many places nearby carry each place's name in theirs, as 天坛东门 and 天坛医院 do. */
function countBorrowers(places: readonly Place[]): Map<Place, number> {
  const lenders = groupBy(places, ({ name }) => name.slice(...coreOf(name)));
  const openings = new Set([...lenders.keys()].map((core) => core.slice(0, 2)));
  const counts = new Map<Place, number>();
  for (const borrower of places.filter(({ name }) => hasHan(name))) {
    const { name } = borrower;
    for (let from = 0; from < name.length - 1; from++) {
      if (!openings.has(name.slice(from, from + 2))) continue;
      for (let to = from + 2; to <= Math.min(name.length, from + LONGEST_BORROWED_NAME); to++) {
        const namesakes = lenders.get(name.slice(from, to));
        if (!namesakes || namesakes.length > MOST_NAMESAKES) continue;
        for (const lender of namesakes) {
          if (lender.name === name || distanceM(lender, borrower) > lender.kind.spanM + BORROWING_REACH_M) continue;
          counts.set(
            lender,
            (counts.get(lender) ?? 0) +
              (name.includes(lender.name, from) || lender.name.endsWith(name.slice(from, to)) ? 1 : 0.3),
          );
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
      // A bus stop or a shop that shares a name with its neighbours borrowed it too.
      const credit = Math.min(1, kind.weight / KINDS.park.weight);
      const forBorrowers =
        credit * FOR_EACH_DOUBLING * Math.min(MOST_DOUBLINGS, Math.log2(1 + (borrowers.get(place) ?? 0)));
      const forNames = (nameEn ? FOR_AN_ENGLISH_NAME : 0) + (hasNickname(name) ? FOR_A_NICKNAME : 0);
      return { place, prominence: kind.weight + standing + forBorrowers + credit * forNames };
    })
    .sort((a, b) => b.prominence - a.prominence);
}
