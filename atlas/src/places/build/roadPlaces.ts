import { clamp, distanceM, type LatLng, measureLine, positionAt } from '@bjnav/core/geo';
import type { Bilingual } from '@bjnav/core/rules';
import { isSideRoad } from '../../directions/roadKinds';
import { bridgeName, roadName, textOf } from '../../directions/roadNames';
import { edgeShape, RoadClass, type RoadGraph } from '../../pack';
import { type Kind, KINDS } from './kinds';
import { groupBy, type Place } from './place';

/** A point on a named road, which stands for `lengthM` of it. */
export interface RoadSpot extends LatLng {
  segment: number;
  name: Bilingual;
  lengthM: number;
}

const SPOT_SPACING_M = 80;
// Pieces of one name are one road while their cells, about a kilometre wide, touch.
const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
const NEIGHBOURS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((row) => [row - 1, row, row + 1]);

export function spotsAlong(roads: RoadGraph, nameOf = roadName): RoadSpot[] {
  const spots: RoadSpot[] = [];
  for (let segment = 0; segment < roads.lengthM.length; segment++) {
    const name = nameOf(roads, 2 * segment);
    if (!name) continue;
    const line = measureLine(edgeShape(roads, 2 * segment));
    const count = Math.ceil(line.lengthM / SPOT_SPACING_M);
    const lengthM = line.lengthM / count;
    for (let i = 0; i < count; i++) {
      const { lat, lng } = positionAt(line, (i + 0.5) * lengthM);
      spots.push({ lat, lng, segment, name, lengthM });
    }
  }
  return spots;
}

function separateRoads(namesakes: RoadSpot[]): RoadSpot[][] {
  // No two rings or expressways share a name, though long pieces of one may lack it.
  if (/^.?[二三四五六]环$|高速$/.test(namesakes[0].name.zh)) return [namesakes];
  const cells = groupBy(
    namesakes,
    ({ lat, lng }) => Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE),
  );
  const unvisited = new Set(cells.keys());
  const separate: RoadSpot[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const touching = [seed];
    for (const cell of touching)
      touching.push(...NEIGHBOURS.map((step) => cell + step).filter((next) => unvisited.delete(next)));
    separate.push(touching.flatMap((cell) => cells.get(cell) ?? []));
  }
  return separate;
}

function asPlace(roads: RoadGraph, kind: Kind, spots: readonly RoadSpot[]): Place {
  const sum = (field: 'lat' | 'lng' | 'lengthM'): number => spots.reduce((total, spot) => total + spot[field], 0);
  const centre = { lat: sum('lat') / spots.length, lng: sum('lng') / spots.length };
  const { lat, lng, name, segment } = spots.reduce((best, spot) =>
    distanceM(spot, centre) < distanceM(best, centre) ? spot : best,
  );
  const forClass = isSideRoad(roads, 2 * segment) ? 0 : Math.max(0, RoadClass.unclassified - roads.roadClass[segment]);
  return {
    lat,
    lng,
    name: name.zh,
    nameEn: name.en === name.zh ? '' : name.en,
    kind,
    otherNames:
      kind === KINDS.road
        ? [roads.name, roads.ref].map((column) => textOf(roads, column[segment])).filter((text) => !text.endsWith('桥'))
        : [],
    street: '',
    standing: forClass + clamp(Math.log2(sum('lengthM') / 1000), 0, 5),
  };
}

/** One place for each named road and bridge, at its middle. */
export function roadPlaces(roads: RoadGraph, roadSpots: readonly RoadSpot[]): Place[] {
  const placesOf = (kind: Kind, spots: readonly RoadSpot[]): Place[] =>
    [...groupBy(spots, ({ name }) => name.zh).values()]
      .flatMap(separateRoads)
      .map((road) => asPlace(roads, kind, road));
  return [...placesOf(KINDS.road, roadSpots), ...placesOf(KINDS.bridge, spotsAlong(roads, bridgeName))];
}
