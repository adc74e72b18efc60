import type { RouteQuestion } from '../api';
import { positionAt } from '../geo';
import { type Course, spanAt } from './course';
import type { Carriageway } from './parallelRoads';
import type { Guidance } from './state';
import { TOP_SPEED } from './track';

type Origin = Pick<RouteQuestion, 'from' | 'heading' | 'speed' | 'startOn'>;

/** Where a new route must start, and how the car is moving there. `road` is given when the car has changed roads. */
export function rerouteOrigin(
  { line, route }: Course,
  { match, traveledM, track: { motion } }: Guidance,
  road?: Carriageway,
): Origin {
  const onRoute = { from: positionAt(line, traveledM), startOn: spanAt(route.parallels, traveledM)?.on };
  if (!motion) return onRoute;
  const { fix, heading, speed } = motion;
  return {
    // While the car is on the route, its place there is surer than a fix that may lie nearer to another road.
    ...(match && !road ? onRoute : { from: { lat: fix.lat, lng: fix.lng }, startOn: road }),
    heading: heading === null ? undefined : Math.round(heading) % 360,
    speed: Math.round(Math.min(speed, TOP_SPEED)),
  };
}
