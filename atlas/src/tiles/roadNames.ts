import { boundsOf, distanceM, toLatLng, type Vertex } from '@bjnav/core/geo';
import { ringName } from '@bjnav/core/phrases';
import { RINGS } from '@bjnav/core/rules';
import { MAX_TILE_ZOOM } from '@bjnav/core/tiles';
import { isSideRoad } from '../directions/roadKinds';
import { bridgeName, roadName } from '../directions/roadNames';
import { readString, RoadClass, RoadFlag, type RoadGraph } from '../pack';
import type { Name } from './basemap';
import { type JoinedRoad, joinRoads } from './joinRoads';
import { lookOf, ringOf } from './roadLooks';

const SHORTEST_NUMBERED_M = 3000;
/** Bridges of one name that are further apart than this are different bridges. */
const WIDEST_INTERCHANGE_M = 2500;

const isRamp = (roads: RoadGraph, segment: number): boolean => (roads.flags[segment] & RoadFlag.link) !== 0;
const isHighway = (roads: RoadGraph, segment: number): boolean =>
  !isRamp(roads, segment) && lookOf(roads, segment).name[0] === 'highway';

/** The string id of a highway's bridge, or 0. */
const bridgeNameOf = (roads: RoadGraph, segment: number): number =>
  roads.bridgeName[segment] && isHighway(roads, segment) ? roads.bridgeName[segment] : 0;

const longestFirst = (roads: RoadGraph, keyOf: (segment: number) => number): JoinedRoad[] =>
  joinRoads(roads, keyOf).sort((a, b) => b.lengthM - a.lengthM);

const rings = (roads: RoadGraph): Name[] =>
  longestFirst(roads, (segment) => ringOf(roads, segment) + 1).map(({ segment, line }) => {
    const ring = RINGS[ringOf(roads, segment)];
    return { kind: 'ring', text: ringName(ring).zh, minZoom: ring >= 5 ? 10 : 11, maxZoom: 12, parts: [line] };
  });

const streets = (roads: RoadGraph): Name[] =>
  longestFirst(roads, (segment) =>
    isRamp(roads, segment) || bridgeNameOf(roads, segment) === roads.name[segment] || !roads.name[segment]
      ? 0
      : 2 * roads.name[segment] + Number(isSideRoad(roads, 2 * segment)),
  ).map(({ segment, line }) => {
    const [kind, minZoom] = lookOf(roads, segment).name;
    return {
      kind,
      // The map calls a road what the voice does.
      text: (roadName(roads, 2 * segment) ?? bridgeName(roads, 2 * segment))?.zh ?? '',
      minZoom,
      maxZoom: MAX_TILE_ZOOM,
      parts: [line],
    };
  });

const routeNumbers = (roads: RoadGraph): Name[] =>
  longestFirst(roads, (segment) => (isHighway(roads, segment) && ringOf(roads, segment) < 0 ? roads.ref[segment] : 0))
    .filter(({ lengthM }) => lengthM > SHORTEST_NUMBERED_M)
    .map(({ segment, line }) => {
      const text = readString(roads.strings, roads.ref[segment]);
      const minZoom = roads.roadClass[segment] === RoadClass.motorway ? 11 : 13;
      return { kind: 'routeNumber', text, minZoom, maxZoom: 14, parts: [line] };
    });

/** Drivers in Beijing find their way by these. Each is named once, in the middle of all its decks. */
function interchanges(roads: RoadGraph): Name[] {
  const byName = new Map<number, Vertex[][]>();
  for (const { segment, line } of longestFirst(roads, (each) => bridgeNameOf(roads, each))) {
    const name = bridgeNameOf(roads, segment);
    const bridges = byName.get(name) ?? [];
    const same = bridges.find(([first]) => distanceM(toLatLng(first), toLatLng(line[0])) < WIDEST_INTERCHANGE_M);
    if (same) same.push(...line);
    else byName.set(name, [...bridges, line]);
  }
  return [...byName].flatMap(([name, bridges]) =>
    bridges.map(boundsOf).map(({ south, west, north, east }): Name => ({
      kind: 'interchange',
      text: readString(roads.strings, name),
      minZoom: 14,
      maxZoom: MAX_TILE_ZOOM,
      parts: [[[(south + north) / 2, (west + east) / 2]]],
    })),
  );
}

export const roadNames = (roads: RoadGraph): Name[] =>
  [rings, streets, routeNumbers, interchanges].flatMap((find) => find(roads));
