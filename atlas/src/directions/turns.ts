import type { ManeuverType } from '@bjnav/core/api';
import { reverseOf } from '../pack';
import type { Drive, Side, Step } from './drive';
import { angleBetween } from './headings';
import { isSameRoad } from './roadKinds';

/** The widest angle, in degrees, of each kind of turn. */
export const STRAIGHT = 25;
export const SLIGHT = 50;
export const SQUARE = 130;
const SHARP = 155;

export const angleOf = ({ roads, edges }: Drive, { first, last }: Step): number =>
  angleBetween(roads, edges[first - 1], edges[last]);

export const sideOfAngle = (angle: number): Side => (angle < 0 ? 'left' : 'right');

/** The way that the driver steers at the step's first junction. */
export const sideOf = ({ roads, edges }: Drive, { kind, branch, first }: Step): Side | 'middle' =>
  kind === 'fork' && branch ? branch : sideOfAngle(angleBetween(roads, edges[first - 1], edges[first]));

/** Traffic keeps right, so a hairpin to the right is never called a U-turn. */
export function isUTurn(drive: Drive, step: Step): boolean {
  const from = drive.edges[step.first - 1];
  const to = drive.edges[step.last];
  if (to === reverseOf(from)) return true;
  const narrowest = isSameRoad(drive.roads, from, to) ? SQUARE : SHARP;
  return Math.abs(angleOf(drive, step)) > narrowest && sideOf(drive, step) === 'left';
}

export function turnType(drive: Drive, step: Step): ManeuverType {
  if (isUTurn(drive, step)) return 'uturn';
  const angle = angleOf(drive, step);
  const size = Math.abs(angle);
  const side = sideOfAngle(angle);
  if (size <= STRAIGHT) return 'straight';
  if (size > SHARP) return 'sharp-right';
  // Of two turns to one side, the one that is not square takes the other name.
  if (size <= SLIGHT || (step.branch && step.branch !== side && size < 75)) return `slight-${side}`;
  return size > SQUARE || (step.branch === side && size > 105) ? `sharp-${side}` : side;
}
