import { bearing, CENTRAL_BEIJING, type MeasuredLine, measureLine, toLatLng } from '@bjnav/core/geo';
import { factBits, type Truth, type Zone, zoneTest } from '@bjnav/core/rules';
import type { MapPack } from '../pack/mapPack';
import { edgeShape, isDrivable, reverseOf, type RoadGraph, segmentOf } from '../pack/roads';
import { readString } from '../pack/strings';
import { isMainRoad, straightOn } from './mainRoads';

const SIDES = ['north', 'east', 'south', 'west'] as const;
const FOLLOW_M = 800;
/** A bridge's name is often mapped in place of its road's. */
const BRIDGE_NAME = /桥$/;

/** Where a main road leads into a zone. Its road and side tell it from the zone's other entries, on any map. */
export interface ZoneEntry {
  road: string;
  /** Empty when not mapped. */
  roadEn: string;
  /** The side of the city. */
  side: (typeof SIDES)[number];
  /** The road's first stretch inside the zone, as driven. */
  inward: MeasuredLine;
}

function entryAt(roads: RoadGraph, first: number, isInside: (edge: number) => boolean): ZoneEntry | null {
  const edges: number[] = [];
  let metres = 0;
  for (let edge: number | undefined = first; edge !== undefined; edge = straightOn(roads, edge)) {
    if (metres >= FOLLOW_M || !isInside(edge) || edges.includes(edge)) break;
    edges.push(edge);
    metres += roads.lengthM[segmentOf(edge)];
  }
  const names = edges
    .map((edge) => ({
      road: readString(roads.strings, roads.name[segmentOf(edge)]),
      roadEn: readString(roads.strings, roads.nameEn[segmentOf(edge)]),
    }))
    .find(({ road }) => road && !BRIDGE_NAME.test(road));
  if (!names) return null;
  const inward = measureLine(edges.flatMap((edge, i) => edgeShape(roads, edge).slice(i === 0 ? 0 : 1)));
  const side = SIDES[Math.round(bearing(CENTRAL_BEIJING, toLatLng(inward.vertices[0])) / 90) % SIDES.length];
  return { ...names, side, inward };
}

/** One entry for each named main road that runs straight into the zone, on each side of the city. */
export function findEntries({ roads, info }: MapPack, zone: Zone): ZoneEntry[] {
  const test = zoneTest(zone, factBits(info.missingFacts));
  const truths = new Map([...new Set(roads.facts)].map((facts) => [facts, test(facts)]));
  const inZone = (edge: number): Truth | undefined => truths.get(roads.facts[segmentOf(edge)]);
  const isInside = (edge: number): boolean => isDrivable(roads, edge) && inZone(edge) === 'yes';

  const touchesOutside = new Uint8Array(roads.nodeLat.length);
  roads.edgeStart.forEach((node, edge) => {
    if (isMainRoad(roads, edge) && inZone(edge) === 'no') touchesOutside[node] = 1;
  });

  const entries: ZoneEntry[] = [];
  roads.edgeStart.forEach((node, edge) => {
    if (!touchesOutside[node] || !isMainRoad(roads, edge) || !isInside(edge)) return;
    const behind = straightOn(roads, reverseOf(edge));
    if (behind === undefined || inZone(behind) !== 'no' || !isDrivable(roads, reverseOf(behind))) return;
    const entry = entryAt(roads, edge, isInside);
    if (entry) entries.push(entry);
  });

  // Where a road weaves in and out, the crossing that stays in longest is kept.
  entries.sort((a, b) => a.inward.lengthM - b.inward.lengthM);
  return [...new Map(entries.map((entry) => [`${entry.road} ${entry.side}`, entry])).values()];
}
