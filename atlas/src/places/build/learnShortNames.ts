import { hasHan } from '../fold';
import { openPointTree, packPointTree } from '../pointTree';
import { KINDS, LANDMARK_KINDS } from './kinds';
import { groupBy, type Place } from './place';

const LEAST_WITNESSES = 3;

/** Whether `short` is `name` with some characters left out. */
function abbreviates(short: string, name: string): boolean {
  let from = 0;
  return short !== name && [...short].every((character) => (from = name.indexOf(character, from) + 1) > 0);
}

/** 北航, from 北航科技园, 北航幼儿园 and 北航校医院. */
function sharedOpenings({ name }: Place, neighbours: readonly Place[]): string[] {
  const openings = [...new Set(neighbours.map((neighbour) => neighbour.name))]
    .flatMap((other) => [...new Set([other.slice(0, 2), other.slice(0, 3)])])
    .filter((opening) => !opening.startsWith('北京') && !name.includes(opening) && abbreviates(opening, name));
  return [...groupBy(openings, (opening) => opening)]
    .filter(([, uses]) => uses.length >= LEAST_WITNESSES)
    .map(([opening]) => opening);
}

/** 中日医院, from the bus stop outside 中日友好医院. */
const stopNames = ({ name }: Place, neighbours: readonly Place[]): string[] =>
  neighbours
    .filter(
      (stop) =>
        stop.kind === KINDS.busStop &&
        stop.name.length > 2 &&
        stop.name.at(-1) === name.at(-1) &&
        abbreviates(stop.name, name),
    )
    .map((stop) => stop.name);

/** Gives landmarks the short names by which their neighbours on the map call them. */
export function learnShortNames(places: readonly Place[]): Place[] {
  const tree = openPointTree(packPointTree(places));
  return places.map((place) => {
    if (!LANDMARK_KINDS.has(place.kind) || !hasHan(place.name)) return place;
    const neighbours = tree.around(place, place.kind.spanM).map((other) => places[other]);
    const learnt = [
      ...stopNames(place, neighbours),
      ...(place.kind === KINDS.university ? sharedOpenings(place, neighbours) : []),
    ];
    return { ...place, otherNames: [...place.otherNames, ...learnt] };
  });
}
