// What the fixes alone say of the car, whatever the route: which to believe, and how it is moving.
import { bearing, distanceM } from '../geo';
import { accuracyOf, type Fix } from './fix';

export interface Motion {
  fix: Fix;
  /** As reported or, failing that, as worked out from positions. The heading outlasts a stop. */
  speed: number;
  heading: number | null;
  /** Since the fix believed before this one. */
  movedM: number;
  /** How far the car could have gone, round any bends, while no fix was believed. */
  unseenM: number;
  /** It has not moved since the fix before. */
  standing: boolean;
  /** How often fixes come. It is 0 until there have been two. */
  intervalMs: number;
  /** Where the speed by positions was last measured from, and what it came to. */
  mark: Fix;
  measuredSpeed: number;
  /** Where the heading by positions is measured from. A creeping car takes long to get far enough from it. */
  headingMark: Fix;
}

export interface Track {
  motion: Motion | null;
  /** The fixes doubted since the last believed one. */
  doubted: readonly Fix[];
}

/** The most that is assumed of a car, whatever its fixes say. */
export const TOP_SPEED = 35;

const STOPPED_SPEED = 0.5;
const HEADING_SPEED = 1.5;
const SPEED_SLACK = 5;
const JUMP_SLACK_M = 15;
const BASELINE_M = 15;
const BASELINE_MS = 4000;
const SILENCE_MS = 3000;
const MOST_DOUBTED = 2;

/** Whether the next fix is overdue. */
export const isSilence = ({ fix, intervalMs }: Motion, atMs: number): boolean =>
  atMs - fix.atMs > SILENCE_MS + intervalMs;

function canFollow(from: Fix, to: Fix, knownSpeed: number): boolean {
  const speed = Math.max(knownSpeed, from.speed ?? 0, to.speed ?? 0) + SPEED_SLACK;
  const slackM = JUMP_SLACK_M + Math.min(accuracyOf(from), accuracyOf(to));
  return distanceM(from, to) <= (speed * (to.atMs - from.atMs)) / 1000 + slackM;
}

/** After a jump or a silence, motion is measured from the doubted fix that bore this one out. */
function believe(last: Motion | null, fix: Fix, witness?: Fix): Track {
  const mark = witness ?? last?.mark ?? fix;
  const baselineM = distanceM(mark, fix);
  const baselineMs = fix.atMs - mark.atMs;
  const enoughM = Math.max(BASELINE_M, accuracyOf(fix));
  const headingMark = witness ?? last?.headingMark ?? fix;
  const farEnough = distanceM(headingMark, fix) >= enoughM;
  const measurable = baselineM >= enoughM || baselineMs >= BASELINE_MS;
  const measuredSpeed = measurable ? (1000 * baselineM) / baselineMs : (last?.measuredSpeed ?? 0);
  const speed = fix.speed ?? measuredSpeed;
  const heading = speed < HEADING_SPEED ? null : (fix.heading ?? (farEnough ? bearing(headingMark, fix) : null));
  const motion = {
    fix,
    speed,
    heading: heading ?? last?.heading ?? null,
    movedM: last ? distanceM(last.fix, fix) : 0,
    unseenM: last ? (TOP_SPEED * Math.max(0, fix.atMs - last.fix.atMs - SILENCE_MS)) / 1000 : 0,
    standing: Math.max(speed, last?.speed ?? 0) < STOPPED_SPEED,
    intervalMs: fix.atMs - (witness ?? last?.fix ?? fix).atMs,
    mark: measurable ? fix : mark,
    measuredSpeed,
    headingMark: farEnough ? fix : headingMark,
  };
  return { motion, doubted: [] };
}

/**
 * A fix is believed when the car could have got there. The first after a silence could be anywhere, so it waits for
 * a second to agree. Doubt lasts two fixes: after that it is the track that was wrong.
 */
export function observe({ motion, doubted }: Track, fix: Fix): Track {
  if (!motion) return believe(null, fix);
  const knownSpeed = Math.max(motion.speed, motion.measuredSpeed);
  const silence = isSilence(motion, (doubted.at(0) ?? fix).atMs);
  if (!silence && canFollow(motion.fix, fix, knownSpeed)) return believe(motion, fix);
  const witness = doubted.at(-1);
  if (witness && (doubted.length >= MOST_DOUBTED || (silence && canFollow(witness, fix, fix.speed ?? TOP_SPEED)))) {
    return believe(motion, fix, witness);
  }
  return { motion, doubted: [...doubted, fix] };
}
