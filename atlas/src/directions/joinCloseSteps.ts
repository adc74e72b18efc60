import { edgesLeaving, isDrivable, startNode } from '../pack';
import type { Drive, Step } from './drive';
import { angleBetween } from './headings';
import { isFastRoad, isLink, isOneWay, isSideRoad, ringBit } from './roadKinds';
import { angleOf, isUTurn, sideOf, SLIGHT, SQUARE, STRAIGHT } from './turns';

const KERB_GAP_M = 15;
export const ONE_JUNCTION_M = 30;
// From one 辅路 to the other, under a ring road.
const WIDEST_U_TURN_M = 80;
export const SLIP_ROAD_M = 120;

const isOnStreets = ({ kind }: Step): boolean => kind === 'turn' || kind === 'fork';

/** Two square turns that only move the car sideways: through a gap in the kerb, or over a staggered crossroads. */
function sidestep(drive: Drive, a: Step, whole: Step, spanM: number): Step | null {
  const { roads, edges } = drive;
  const [from, to] = [edges[whole.first - 1], edges[whole.last]];
  if (spanM > (isSideRoad(roads, from) === isSideRoad(roads, to) ? KERB_GAP_M : ONE_JUNCTION_M)) return null;
  const roadGoesOn = edgesLeaving(roads, startNode(roads, edges[a.first])).some(
    (edge) => edge !== edges[a.first] && isDrivable(roads, edge) && Math.abs(angleBetween(roads, from, edge)) <= SLIGHT,
  );
  return roadGoesOn ? { ...whole, kind: 'fork', branch: sideOf(drive, a) } : whole;
}

/** The two steps as one, when a driver would take them as one. */
function joined(drive: Drive, a: Step, b: Step): Step | null {
  const { roads, edges, alongM } = drive;
  const spanM = alongM[b.first] - alongM[a.first];
  if (spanM > SLIP_ROAD_M || !isOnStreets(a) || b.kind !== 'turn') return null;

  const whole: Step = { kind: 'turn', first: a.first, last: b.last };
  const [from, to] = [edges[a.first - 1], edges[b.last]];
  const size = Math.abs(angleOf(drive, whole));
  const sameSide = sideOf(drive, a) === sideOf(drive, b);
  if (size <= STRAIGHT) return sameSide ? null : sidestep(drive, a, whole, spanM);
  if (sameSide && isUTurn(drive, whole)) {
    return spanM <= (isOneWay(roads, from) && isOneWay(roads, to) ? WIDEST_U_TURN_M : ONE_JUNCTION_M) ? whole : null;
  }
  if (size <= SLIGHT || size > SQUARE || ringBit(roads, from)) return null;

  const isNear = spanM <= ONE_JUNCTION_M;
  const endsInKink = isNear && a.kind === 'turn' && Math.abs(angleOf(drive, b)) <= SLIGHT;
  const isOneCorner =
    sameSide &&
    !isFastRoad(roads, from) &&
    (isNear || edges.slice(a.first, b.first).every((edge) => isLink(roads, edge)));
  return endsInKink || isOneCorner ? whole : null;
}

/** A wide junction is several nodes on the map. Makes one step of a turn, a U-turn or a change of carriageway there. */
export function joinCloseSteps(drive: Drive, steps: Step[]): Step[] {
  const kept: Step[] = [];
  for (const step of steps) {
    const both = kept.length > 0 ? joined(drive, kept[kept.length - 1], step) : null;
    if (both) kept.pop();
    kept.push(both ?? step);
  }
  return kept;
}
