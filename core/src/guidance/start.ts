import type { Course } from './course';
import { approach } from './joining';
import { MANDARIN } from './mandarin';
import { plannedOutlook } from './outlook';
import type { Guidance } from './state';
import type { Track } from './track';
import { openingVoice } from './voice';

const VOUCHED_M = 1000;

/** `detour` is a reroute for a ban that came up on the way. */
export type Opening = 'start' | 'resume' | 'reroute' | 'detour';

interface StartOptions {
  opening?: Opening;
  /** The last guidance's, after a reroute, so that the car is placed on the new route at once. */
  track?: Track;
  /** The driver has said which road the car is on. */
  roadVouchedFor?: boolean;
}

export function startGuidance(
  course: Course,
  atMs: number,
  { opening = 'start', track = { motion: null, doubted: [] }, roadVouchedFor }: StartOptions = {},
): Guidance {
  const state: Guidance = {
    // A resumed trip may be anywhere along its route, or off it.
    phase: opening === 'resume' ? 'offRoute' : 'approaching',
    atMs,
    track,
    traveledM: 0,
    confirmedM: 0,
    signal: track.motion ? 'good' : 'lost',
    match: null,
    anchorM: 0,
    adriftM: 0,
    closestM: Infinity,
    replanned: track.motion !== null,
    vouchedToM: roadVouchedFor ? VOUCHED_M : 0,
    since: {},
    outlook: plannedOutlook(course),
    voice: openingVoice(MANDARIN[opening]),
  };
  return track.motion ? approach(course, state, track.motion).state : state;
}
