import type { Bilingual } from '@bjnav/core/rules';
import { type RoadGraph, segmentOf } from '../pack';
import type { Drive } from './drive';
import { isLink, isRoundabout } from './roadKinds';
import { roadName, signedPlaces, textOf } from './roadNames';

type Reader = (roads: RoadGraph, edge: number) => Bilingual | null;

/** The first thing read from edge `from` on, within a distance and before edge `until`. */
export function lookAhead(
  { roads, edges, alongM }: Drive,
  read: Reader,
  from: number,
  withinM: number,
  until = edges.length,
): Bilingual | null {
  for (let i = from; i < until && alongM[i] - alongM[from] <= withinM; i++) {
    const found = read(roads, edges[i]);
    if (found) return found;
  }
  return null;
}

/** The last thing read before edge `from`, within a distance and not before edge `since`. */
export function lookBack(
  { roads, edges, alongM }: Drive,
  read: Reader,
  from: number,
  withinM: number,
  since: number,
): Bilingual | null {
  for (let i = from - 1; i >= since && alongM[from] - alongM[i + 1] <= withinM; i--) {
    const found = read(roads, edges[i]);
    if (found) return found;
  }
  return null;
}

/** A ramp or a roundabout may have a name, but it is not where anyone is going. */
export const throughRoadName: Reader = (roads, edge) =>
  isLink(roads, edge) || isRoundabout(roads, edge) ? null : roadName(roads, edge);

/** A sign faces the traffic that enters a segment forwards. */
export const signText: Reader = (roads, edge) => {
  const id = roads.destination[segmentOf(edge)];
  return id === 0 || edge & 1 ? null : signedPlaces(textOf(roads, id));
};
