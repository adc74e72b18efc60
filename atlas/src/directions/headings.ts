import { bearing, distanceM, type LatLng, turnAngle } from '@bjnav/core/geo';
import { reverseOf, type RoadGraph, segmentOf, UNITS_PER_DEGREE } from '../pack';
import { perGraph } from './caches';

// Far enough to see past the kink that mappers draw at a junction, and near enough to be what a driver sees.
const SIGHT_M = 20;

const knownHeadings = perGraph((roads) => new Float32Array(roads.edgeStart.length).fill(NaN));

function sightAlong({ shapeStart, shapeLat, shapeLng }: RoadGraph, edge: number): number {
  const vertex = (i: number): LatLng => ({ lat: shapeLat[i] / UNITS_PER_DEGREE, lng: shapeLng[i] / UNITS_PER_DEGREE });
  const low = shapeStart[segmentOf(edge)];
  const high = shapeStart[segmentOf(edge) + 1] - 1;
  const backwards = edge & 1;
  const start = vertex(backwards ? high : low);
  let seen = start;
  for (let steps = 1, leftM = SIGHT_M; steps <= high - low && leftM > 0; steps++) {
    const next = vertex(backwards ? high - steps : low + steps);
    const stepM = distanceM(seen, next);
    const share = Math.min(1, leftM / stepM);
    seen = { lat: seen.lat + share * (next.lat - seen.lat), lng: seen.lng + share * (next.lng - seen.lng) };
    leftM -= stepM;
  }
  return bearing(start, seen);
}

function leavingHeading(roads: RoadGraph, edge: number): number {
  const headings = knownHeadings(roads);
  if (Number.isNaN(headings[edge])) headings[edge] = sightAlong(roads, edge);
  return headings[edge];
}

/** The turn from the end of one edge to the start of another; right is positive. */
export const angleBetween = (roads: RoadGraph, from: number, to: number): number =>
  turnAngle(leavingHeading(roads, reverseOf(from)) + 180, leavingHeading(roads, to));
