import { clamp, distanceM, positionAt } from '../geo';
import type { Course } from './course';
import { OFF_ROUTE_M } from './matching';
import type { Motion } from './track';

const ARRIVAL_M = 20;
const PARKED_SHORT_M = 40;
const CORNER_M = 5;
const PARKED_AT_PIN_M = 20;
const LARGEST_GROUNDS_M = 300;

/** A turn just before the end is still to be made, unless the car parks short of it. */
export function hasReachedEnd({ route }: Course, traveledM: number, { standing }: Motion): boolean {
  const remainingM = route.distanceM - traveledM;
  if (standing) return remainingM <= PARKED_SHORT_M;
  const lastTurn = route.maneuvers[route.maneuvers.length - 2];
  return remainingM <= ARRIVAL_M && traveledM >= lastTurn.distanceFromStartM - CORNER_M;
}

/** Driving past the pin is not arriving: the route may be on its way to a U-turn. */
export const isParkedAtPin = ({ route }: Course, { fix, standing }: Motion): boolean =>
  standing && distanceM(fix, route.end) <= PARKED_AT_PIN_M;

/** Whether a car that has left the line is about as near the pin as any route would bring it. */
export function isOnPinsGrounds({ route, line }: Course, { fix }: Motion): boolean {
  const lineEndM = distanceM(positionAt(line, line.lengthM), route.end);
  return distanceM(fix, route.end) <= clamp(lineEndM, OFF_ROUTE_M, LARGEST_GROUNDS_M);
}
