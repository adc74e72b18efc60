import type { Bilingual } from '@bjnav/core/rules';
import { segmentOf } from '../pack';
import type { Drive } from './drive';
import { isLink, isRoundabout, isSameRoad, isUnnamed } from './roadKinds';
import { bridgeName, roadName, signedPlaces, textOf } from './roadNames';

/** Reads something of the drive's edge `i`. */
type Reader = (drive: Drive, i: number) => Bilingual | null;

const SAME_NAME_WITHIN_M = 3000;
const ONWARDS_THEN_BACK = [1, -1];

/** The first thing read from edge `from` on, within a distance and before edge `until`. */
export function lookAhead(
  drive: Drive,
  read: Reader,
  from: number,
  withinM: number,
  until = drive.edges.length,
): Bilingual | null {
  for (let i = from; i < until && drive.alongM[i] - drive.alongM[from] <= withinM; i++) {
    const found = read(drive, i);
    if (found) return found;
  }
  return null;
}

/** The last thing read before edge `from`, within a distance and not before edge `since`. */
export function lookBack(drive: Drive, read: Reader, from: number, withinM: number, since: number): Bilingual | null {
  for (let i = from - 1; i >= since && drive.alongM[from] - drive.alongM[i + 1] <= withinM; i--) {
    const found = read(drive, i);
    if (found) return found;
  }
  return null;
}

/** A ramp or a roundabout is not where anyone is going. A piece with only a number takes its neighbours' name. */
export const throughRoadName: Reader = ({ roads, edges, alongM }, i) => {
  if (isLink(roads, edges[i]) || isRoundabout(roads, edges[i])) return null;
  for (const stride of ONWARDS_THEN_BACK) {
    for (let j = i; j >= 0 && j < edges.length && isSameRoad(roads, edges[i], edges[j]); j += stride) {
      if (Math.abs(alongM[j] - alongM[i]) > SAME_NAME_WITHIN_M) break;
      if (!isUnnamed(roads, edges[j])) return roadName(roads, edges[j]);
    }
  }
  return roadName(roads, edges[i]);
};

export const bridgeDriven: Reader = ({ roads, edges }, i) => bridgeName(roads, edges[i]);

/** A sign faces the traffic that enters a segment forwards. */
export const signText: Reader = ({ roads, edges }, i) => {
  const id = roads.destination[segmentOf(edges[i])];
  return id === 0 || edges[i] & 1 ? null : signedPlaces(textOf(roads, id));
};
