import { hasFlag, RoadFlag, segmentOf } from '../pack';
import { neighbours } from './arcs';
import type { Ends, Origin, RoutingMap } from './path';
import type { Spot } from './roadFinder';
import type { Snap } from './snapper';
import { STRAIGHT_DEGREES, turnReluctanceS } from './turnCosts';
import { angleBetween, statesOf } from './turnGraph';

const OTHER_STREET_PENALTY_S = 1200;
const SUDDEN_TURN_PENALTY_S = 900;
/** The time for the reply to come and its first instruction to be heard and acted on. */
const REACTION_S = 6;

/** The state that a car comes to if the driver does nothing at the next junction. */
function straightOn({ roads, routing: { graph } }: RoutingMap, state: number): number | undefined {
  const from = graph.edge[state];
  return [...neighbours(graph.onward, state)]
    .map((next) => ({ next, from, to: graph.edge[next], angle: angleBetween(roads, from, graph.edge[next]) }))
    .filter(({ to, angle }) => Math.abs(angle) <= STRAIGHT_DEGREES && !hasFlag(roads, to, RoadFlag.endsOnly))
    .sort((a, b) => turnReluctanceS(roads, a) - turnReluctanceS(roads, b) || Math.abs(a.angle) - Math.abs(b.angle))
    .at(0)?.next;
}

/** A moving car runs on past the junctions that it is too near to turn at, unless that costs it dearly. */
function originsAt(map: RoutingMap, { edge, alongM }: Spot, speed: number, penaltyS: number): Origin[] {
  const { graph } = map.routing;
  const states: number[] = [];
  let leftM = alongM + speed * REACTION_S;
  for (let state: number | undefined = graph.firstState[edge]; state !== undefined && !states.includes(state);) {
    states.push(state);
    leftM -= map.roads.lengthM[segmentOf(graph.edge[state])];
    state = leftM > 0 ? straightOn(map, state) : undefined;
  }
  const runningOn = { states, startM: alongM, penaltyS };
  if (states.length === 1) return [runningOn];
  return [runningOn, { states: [states[0]], startM: alongM, penaltyS: penaltyS + SUDDEN_TURN_PENALTY_S }];
}

function eachSpot<T>({ spots, fallbacks }: Snap, make: (spot: Spot, penaltyS: number) => T[]): T[] {
  return [
    ...spots.flatMap((spot) => make(spot, 0)),
    ...fallbacks.flatMap((spot) => make(spot, OTHER_STREET_PENALTY_S)),
  ];
}

export const endsBetween = (map: RoutingMap, start: Snap, end: Snap, speed = 0): Ends => ({
  origins: eachSpot(start, (spot, penaltyS) => originsAt(map, spot, speed, penaltyS)),
  goals: eachSpot(end, ({ edge, alongM }, penaltyS) =>
    statesOf(map.routing.graph, edge).map((state) => ({ state, endM: alongM, penaltyS })),
  ),
});
