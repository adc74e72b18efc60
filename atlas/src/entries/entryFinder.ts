import { bearing, CENTRAL_BEIJING, type MeasuredLine, measureLine, toLatLng } from '@bjnav/core/geo';
import { factBits, type Truth, type Zone, zoneTest } from '@bjnav/core/rules';
import type { MapPack } from '../pack/mapPack';
import { edgeShape, edgesLeaving, isDrivable, reverseOf, type RoadGraph, segmentOf, startNode } from '../pack/roads';
import { readString } from '../pack/strings';
import { isMainRoad, straightOn } from './mainRoads';

const SIDES = ['north', 'east', 'south', 'west'] as const;
const FOLLOW_M = 800;
/** A road that is out again sooner only cuts a corner. */
const MIN_INSIDE_M = 150;
/** A bridge's name is often mapped in place of its road's. */
const NO_ROAD_NAME = /^\P{L}*$|桥$/u;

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
    .find(({ road }) => !NO_ROAD_NAME.test(road));
  if (!names || metres < MIN_INSIDE_M) return null;
  const inward = measureLine(edges.flatMap((edge, i) => edgeShape(roads, edge).slice(i === 0 ? 0 : 1)));
  const side = SIDES[Math.round(bearing(CENTRAL_BEIJING, toLatLng(inward.vertices[0])) / 90) % SIDES.length];
  return { ...names, side, inward };
}

/** The edges of main roads that start where the facts change. Every zone's entries are among these few. */
function borderEdges(roads: RoadGraph): number[] {
  const edges: number[] = [];
  for (let edge = 0; edge < roads.edgeStart.length; edge++) {
    if (!isMainRoad(roads, edge) || !isDrivable(roads, edge)) continue;
    const facts = roads.facts[segmentOf(edge)];
    const meeting = edgesLeaving(roads, startNode(roads, edge));
    if (meeting.some((other) => roads.facts[segmentOf(other)] !== facts)) edges.push(edge);
  }
  return edges;
}

/** Makes the search for a zone's entries: one for each named main road that runs straight in, on each side of the city. */
export function entryFinder({ roads, info }: MapPack): (zone: Zone) => ZoneEntry[] {
  const candidates = borderEdges(roads);
  return (zone) => {
    const test = zoneTest(zone, factBits(info.missingFacts));
    const isDriven = (edge: number, inZone: Truth): boolean =>
      isDrivable(roads, edge) && test(roads.facts[segmentOf(edge)]) === inZone;
    const isInside = (edge: number): boolean => isDriven(edge, 'yes');
    const comesFromOutside = (edge: number): boolean => {
      const behind = straightOn(roads, reverseOf(edge));
      return behind !== undefined && isDriven(reverseOf(behind), 'no');
    };
    const entries = candidates
      .filter((edge) => isInside(edge) && comesFromOutside(edge))
      .flatMap((edge) => entryAt(roads, edge, isInside) ?? [])
      // Where a road weaves in and out, the crossing that stays in longest is kept.
      .sort((a, b) => a.inward.lengthM - b.inward.lengthM);
    return [...new Map(entries.map((entry) => [`${entry.road} ${entry.side}`, entry])).values()];
  };
}
