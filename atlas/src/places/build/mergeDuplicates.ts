import { distanceM, METRES_PER_LAT } from '@bjnav/core/geo';
import { unitsOf } from '../fold';
import { KINDS } from './kinds';
import { groupBy, type Place } from './place';

// Being mapped many times over, by bus stops above all, is a sign of a place that many people go to.
const FOR_EACH_DOUBLING = 1.5;

/** How far apart two namesakes may lie and be one place. */
function reachM({ kind: kept }: Place, { kind: lesser }: Place): number {
  if (kept === lesser) return (kept === KINDS.sight ? 2 : 1) * kept.spanM;
  if (kept === KINDS.terminus) return kept.spanM;
  if (lesser === KINDS.busStop) return lesser.spanM;
  // A station or a road that is named after a place is somewhere else to drive to.
  const isWay = [kept, lesser].some((kind) => kind === KINDS.subwayStation || kind === KINDS.road);
  return isWay && lesser.weight >= KINDS.road.weight ? KINDS.other.spanM : Math.min(kept.spanM, 2 * lesser.spanM);
}

function mergeNamesakes(namesakes: Place[]): Place[] {
  if (namesakes.length === 1) return namesakes;
  const groups: Place[][] = [];
  for (const place of namesakes.sort(
    (a, b) => b.kind.weight - a.kind.weight || b.standing - a.standing || a.lat - b.lat,
  )) {
    const mostLat = (2 * place.kind.spanM + KINDS.terminus.spanM) / METRES_PER_LAT;
    const group = groups.find(
      ([kept]) => Math.abs(kept.lat - place.lat) <= mostLat && distanceM(kept, place) <= reachM(kept, place),
    );
    if (group) group.push(place);
    else groups.push([place]);
  }
  return groups.map((group) => ({
    ...group[0],
    nameEn: group.find(({ nameEn }) => nameEn)?.nameEn ?? '',
    street: group.find(({ street }) => street)?.street ?? '',
    otherNames: group.flatMap(({ otherNames, nameEn }) => [...otherNames, nameEn]),
    standing:
      Math.max(...group.map(({ standing }) => standing)) + FOR_EACH_DOUBLING * Math.min(3, Math.log2(group.length)),
  }));
}

/** Makes one place of a node and its outline, or of a place and the bus stops named after it. The weightiest kind stays. */
export const mergeDuplicates = (places: readonly Place[]): Place[] =>
  [...groupBy(places, ({ name }) => unitsOf(name).join('')).values()].flatMap(mergeNamesakes);
