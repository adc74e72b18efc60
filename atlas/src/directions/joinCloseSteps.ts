import type { Drive, Step } from './drive';
import { isFastRoad, isLink, isOneWay, isSideRoad } from './roadKinds';
import { angleOf, isUTurn, sideOf, SLIGHT, SQUARE, STRAIGHT } from './turns';

export const ONE_JUNCTION_M = 30;
// From one 辅路 to the other, under a ring road.
const WIDEST_U_TURN_M = 80;
export const SLIP_ROAD_M = 120;

const isOnStreets = ({ kind }: Step): boolean => kind === 'turn' || kind === 'fork';

/** The two steps as one, when a driver would take them as one. */
function joined(drive: Drive, a: Step, b: Step): Step | null {
  const { roads, edges, alongM } = drive;
  const spanM = alongM[b.first] - alongM[a.first];
  if (spanM > SLIP_ROAD_M || !isOnStreets(a) || !isOnStreets(b)) return null;

  const whole: Step = { kind: 'turn', first: a.first, last: b.last };
  const [from, to] = [edges[a.first - 1], edges[b.last]];
  const side = sideOf(drive, a);
  const size = Math.abs(angleOf(drive, whole));
  if (side !== sideOf(drive, b)) {
    const isJog = spanM <= ONE_JUNCTION_M && b.kind === 'turn' && size <= STRAIGHT;
    // A gap in the kerb between a 主路 and its 辅路 is often drawn as two square turns.
    return isJog && isSideRoad(roads, from) !== isSideRoad(roads, to) ? { ...whole, kind: 'fork', branch: side } : null;
  }
  if (isUTurn(drive, whole))
    return spanM <= (isOneWay(roads, from) && isOneWay(roads, to) ? WIDEST_U_TURN_M : ONE_JUNCTION_M) ? whole : null;

  const isOneCorner = spanM <= ONE_JUNCTION_M || edges.slice(a.first, b.first).every((edge) => isLink(roads, edge));
  return isOneCorner && b.kind === 'turn' && size > SLIGHT && size <= SQUARE && !isFastRoad(roads, from) ? whole : null;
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
