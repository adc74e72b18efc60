import type { ParallelStretch } from '../api';
import { bearing, positionAt, turnAngle } from '../geo';
import { type Course, spanAt } from './course';
import { accuracyOf, type Fix } from './fix';
import type { Match } from './matching';

/** `main` is a 主路 and `service` its 辅路. */
export type Carriageway = ParallelStretch['on'];

// A carriageway's outer lane and the map's own error account for this much.
const LEAST_OFFSET_M = 15;
const SHARE_OF_SEPARATION = 0.7;
const ALONGSIDE_SKEW = 25;

export const otherRoad = ({ on }: ParallelStretch): Carriageway => (on === 'main' ? 'service' : 'main');

/** The road beside the route that this fix lies on, when its error is too small to explain the offset. */
export function roadBeside(
  { route, line }: Course,
  { alongM, gapM, roadHeading, skew }: Match,
  fix: Fix,
): Carriageway | null {
  const stretch = spanAt(route.parallels, alongM);
  if (!stretch || skew > ALONGSIDE_SKEW) return null;
  const clearM = Math.max(LEAST_OFFSET_M, 2 * accuracyOf(fix), SHARE_OF_SEPARATION * Math.abs(stretch.otherOffsetM));
  if (gapM < clearM) return null;
  const side = turnAngle(roadHeading, bearing(positionAt(line, alongM), fix));
  return Math.sign(side) === Math.sign(stretch.otherOffsetM) ? otherRoad(stretch) : null;
}
