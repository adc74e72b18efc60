import { HOUR_MS, startOfDay } from '@bjnav/core/time';
import { segmentOf } from '../pack';
import { arcBetween } from './arcs';
import type { Path, RoutingMap } from './path';
import { paceAt, topSpeed } from './speeds';

export interface Departure {
  departMs: number;
  workday: boolean;
}

/** Whole seconds from departure at each of `alongM`, the path's measure. Each edge is driven at its own hour's pace. */
export function timePath(
  { roads, routing: { graph, daySpeed } }: RoutingMap,
  { states, edges }: Path,
  alongM: readonly number[],
  { departMs, workday }: Departure,
): number[] {
  const departHour = (departMs - startOfDay(departMs)) / HOUR_MS;
  const timesS = [0];
  let elapsedS = 0;
  for (let i = 0; i < edges.length; i++) {
    const segment = segmentOf(edges[i]);
    const pace = paceAt(departHour + elapsedS / 3600, workday);
    elapsedS += (alongM[i + 1] - alongM[i]) / Math.min(daySpeed[segment] / pace, topSpeed(roads, segment));
    if (i + 1 < edges.length) elapsedS += pace * graph.waitS[arcBetween(graph, states[i], states[i + 1])];
    timesS.push(Math.ceil(elapsedS));
  }
  return timesS;
}
