import { clamp } from '../geo';
import { type Course, spanAt } from './course';
import { accuracyOf, type Fix } from './fix';
import type { Guidance } from './state';
import { isSilence, TOP_SPEED } from './track';

/** Under a flyover or between towers. Any longer, and the car may as well be waiting at a light. */
const COAST_S = 15;
/** The signal fades in the cutting before a tunnel's mouth. */
const MOUTH_M = 100;
const TUNNEL_SPEED = 5;
/** An estimate stops short of the end, since only a fix can tell an arrival. */
const SHORT_OF_END_M = 50;
const WORST_ACCURACY_M = 80;
const WORST_TUNNEL_ACCURACY_M = 30;

/** With no sky a phone falls back on masts and Wi-Fi, whose positions are worse than the estimate. */
export function isTooVague({ route }: Course, { phase, signal, confirmedM }: Guidance, fix: Fix): boolean {
  const underground = phase === 'following' && signal !== 'lost' && spanAt(route.tunnels, confirmedM, MOUTH_M) !== null;
  return accuracyOf(fix) > (underground ? WORST_TUNNEL_ACCURACY_M : WORST_ACCURACY_M);
}

/** With no fix to believe, the car goes on at its last speed: through a mapped tunnel, and briefly anywhere else. */
export function estimate({ route }: Course, state: Guidance): Guidance {
  const { motion } = state.track;
  if (!motion) return state;
  // Some receivers report only every few seconds. The car moves on in between, and the signal is not weak.
  const weak = isSilence(motion, state.atMs);
  if (!state.match || state.since.wrongWay !== undefined) return weak ? { ...state, signal: 'lost' } : state;

  const { confirmedM } = state;
  const tunnel = spanAt(route.tunnels, confirmedM, Math.min(MOUTH_M, motion.speed * COAST_S));
  const speed = clamp(motion.speed, tunnel && weak ? TUNNEL_SPEED : 0, TOP_SPEED);
  const limitM = Math.min((tunnel?.toM ?? confirmedM) + speed * COAST_S, route.distanceM - SHORT_OF_END_M);
  const reachedM = confirmedM + (speed * (state.atMs - motion.fix.atMs)) / 1000;
  const traveledM = Math.max(confirmedM, Math.min(reachedM, limitM));
  if (!weak) return { ...state, traveledM };
  return { ...state, traveledM, signal: reachedM < limitM ? 'estimated' : 'lost' };
}
