import { endNode, hasFlag, NodeFlag, reverseOf, RoadClass, RoadFlag, type RoadGraph, segmentOf } from '../pack/roads';
import { drivingClass, isExpressway } from './speeds';

/** A move from one edge onto the next. `angle` is -180 to 180, and right is positive. */
export interface Turn {
  from: number;
  to: number;
  angle: number;
}

export const STRAIGHT_DEGREES = 40;
const HAIRPIN_DEGREES = 140;

const WAIT_S = { crossing: 4, signals: 8, right: 5, left: 14, back: 25, tollBooth: 15, gate: 15 };
const RELUCTANCE_S = {
  turn: 10,
  hairpin: 45,
  turnBackAtJunction: 90,
  turnBackMidRoad: 180,
  leaveExpressway: 25,
  joinExpressway: 15,
  switchCarriageway: 8,
  enterCompound: 90,
};

const armsAt = ({ leavingStart }: RoadGraph, node: number): number => leavingStart[node + 1] - leavingStart[node];
const isJunction = (roads: RoadGraph, node: number): boolean => armsAt(roads, node) > 2;

/** Nobody turns round on an expressway or a ramp that is mapped as one two-way line, until the map ends. */
export const mayTurnBack = (roads: RoadGraph, edge: number): boolean =>
  !(isExpressway(roads, segmentOf(edge)) || hasFlag(roads, edge, RoadFlag.link)) ||
  armsAt(roads, endNode(roads, edge)) === 1;

/** Whether going straight on means crossing a road busy enough to wait for. Few signals are mapped. */
function crossesTraffic(roads: RoadGraph, { from, to }: Turn): boolean {
  if (isExpressway(roads, segmentOf(from)) || isExpressway(roads, segmentOf(to))) return false;
  const node = endNode(roads, from);
  let busyArms = 0;
  for (let i = roads.leavingStart[node]; i < roads.leavingStart[node + 1]; i++) {
    const arm = roads.leaving[i];
    if (arm === to || arm === reverseOf(from) || hasFlag(roads, arm, RoadFlag.link)) continue;
    if (drivingClass(roads, segmentOf(arm)) <= RoadClass.tertiary) busyArms++;
  }
  return busyArms >= 2;
}

function junctionWaitS(roads: RoadGraph, turn: Turn): number {
  if (turn.to === reverseOf(turn.from)) return WAIT_S.back;
  if (!isJunction(roads, endNode(roads, turn.from))) return 0;
  if (Math.abs(turn.angle) > HAIRPIN_DEGREES) return WAIT_S.back;
  if (Math.abs(turn.angle) > STRAIGHT_DEGREES) return turn.angle > 0 ? WAIT_S.right : WAIT_S.left;
  return crossesTraffic(roads, turn) ? WAIT_S.crossing : 0;
}

/** Seconds that the turn takes by day. */
export function turnWaitS(roads: RoadGraph, turn: Turn): number {
  const flags = roads.nodeFlags[endNode(roads, turn.from)];
  return (
    Math.max(junctionWaitS(roads, turn), flags & NodeFlag.signals ? WAIT_S.signals : 0) +
    (flags & NodeFlag.tollBooth ? WAIT_S.tollBooth : 0) +
    (flags & NodeFlag.gate ? WAIT_S.gate : 0)
  );
}

/** Seconds that a driver would give to be spared the turn. They steer the choice of route and are not in its time. */
export function turnReluctanceS(roads: RoadGraph, { from, to, angle }: Turn): number {
  const atJunction = isJunction(roads, endNode(roads, from));
  if (to === reverseOf(from)) return atJunction ? RELUCTANCE_S.turnBackAtJunction : RELUCTANCE_S.turnBackMidRoad;
  const gains = (flag: number): boolean => hasFlag(roads, to, flag) && !hasFlag(roads, from, flag);
  let seconds = gains(RoadFlag.endsOnly) ? RELUCTANCE_S.enterCompound : 0;
  if (!atJunction) return seconds;
  if (Math.abs(angle) > HAIRPIN_DEGREES) seconds += RELUCTANCE_S.hairpin;
  else if (Math.abs(angle) > STRAIGHT_DEGREES) seconds += RELUCTANCE_S.turn;
  else if (gains(RoadFlag.sideRoad) || gains(RoadFlag.link)) seconds += RELUCTANCE_S.switchCarriageway;
  const wasOnExpressway = isExpressway(roads, segmentOf(from));
  if (wasOnExpressway === isExpressway(roads, segmentOf(to))) return seconds;
  return seconds + (wasOnExpressway ? RELUCTANCE_S.leaveExpressway : RELUCTANCE_S.joinExpressway);
}
