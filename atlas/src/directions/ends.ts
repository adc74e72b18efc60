import { bearing, distanceM, headingAt, type LatLng, measureLine, positionAt, turnAngle } from '@bjnav/core/geo';
import { edgeShape, type RoadGraph } from '../pack';
import type { Cue } from './cue';
import type { Drive, Step } from './drive';
import { lookAhead, throughRoadName } from './lookAround';
import { sideOfAngle, STRAIGHT } from './turns';

const NAME_WITHIN_M = 100;
// Nearer to the centre line than this, the destination is on the road itself.
const ON_THE_ROAD_M = 10;
const IN_SIGHT_M = 150;

function poseOn(roads: RoadGraph, edge: number, metres: number): { at: LatLng; heading: number } {
  const line = measureLine(edgeShape(roads, edge));
  return { at: positionAt(line, metres), heading: headingAt(line, metres) };
}

export function departure(drive: Drive, steps: readonly Step[]): Cue {
  const { roads, edges, alongM, startM } = drive;
  const first = edges.length > 1 && alongM[1] < 1 ? 1 : 0;
  const { at, heading } = poseOn(roads, edges[first], first === 0 ? startM : 0);
  const onto = lookAhead(drive, throughRoadName, first, NAME_WITHIN_M, steps[0]?.first);
  return { type: 'depart', at, alongM: 0, onto, compassPoint: Math.round(heading / 45) % 8 };
}

export function arrival({ roads, edges, alongM, endM }: Drive, destination: LatLng): Cue {
  const { at, heading } = poseOn(roads, edges[edges.length - 1], endM);
  const gapM = distanceM(at, destination);
  const angle = turnAngle(heading, bearing(at, destination));
  const isAside = gapM > ON_THE_ROAD_M && Math.abs(angle) > STRAIGHT && Math.abs(angle) < 180 - STRAIGHT;
  return {
    type: 'arrive',
    at,
    alongM: alongM[edges.length],
    side: isAside ? sideOfAngle(angle) : undefined,
    shortOfDestination: gapM > IN_SIGHT_M,
  };
}
