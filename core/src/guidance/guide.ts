import { type Course, nextManeuverIndex } from './course';
import { estimate, isTooVague } from './estimating';
import type { Fix } from './fix';
import { follow } from './following';
import { approach, rejoin } from './joining';
import { MANDARIN } from './mandarin';
import { judgeAgain } from './outlook';
import type { Guidance, GuidanceEvent, GuidanceStep } from './state';
import { observe } from './track';
import { openingVoice, speak } from './voice';

/** Send a tick about every second in which there is no fix. */
export type GuidanceInput = { type: 'fix'; fix: Fix } | { type: 'tick'; atMs: number };

const LOCATE = { approaching: approach, following: follow, offRoute: rejoin };

const progress = (course: Course, { traveledM, signal }: Guidance): GuidanceEvent => ({
  type: 'progress',
  traveledM,
  remainingM: course.route.distanceM - traveledM,
  nextManeuverIndex: nextManeuverIndex(course, traveledM),
  estimated: signal !== 'good',
});

function takeTick(course: Course, state: Guidance): GuidanceStep {
  const estimated = estimate(course, state);
  const standsInForFix = estimated.signal !== 'good' && estimated.traveledM !== state.traveledM;
  return { state: estimated, events: standsInForFix ? [progress(course, estimated)] : [] };
}

function takeFix(course: Course, state: Guidance, fix: Fix, phase: keyof typeof LOCATE): GuidanceStep {
  const latest = state.track.doubted.at(-1) ?? state.track.motion?.fix;
  if ((latest && fix.atMs <= latest.atMs) || isTooVague(course, state, fix)) return takeTick(course, state);
  const track = observe(state.track, fix);
  if (track.motion?.fix !== fix) return takeTick(course, { ...state, track });

  const located = LOCATE[phase](course, { ...state, track, signal: 'good' }, track.motion);
  const events = [progress(course, located.state), ...located.events];
  if (phase !== 'offRoute' || located.state.phase !== 'following') return { state: located.state, events };
  const voice = openingVoice(state.voice.opening ?? MANDARIN.rejoined, state.voice.said);
  return { state: { ...located.state, voice }, events };
}

/** The whole of guidance. It is pure: time comes from the input, and acting on the events is up to the caller. */
export function guide(course: Course, before: Guidance, input: GuidanceInput): GuidanceStep {
  if (before.phase === 'arrived') return { state: before, events: [] };
  const now = { ...before, atMs: Math.max(before.atMs, input.type === 'fix' ? input.fix.atMs : input.atMs) };
  const moved = input.type === 'fix' ? takeFix(course, now, input.fix, before.phase) : takeTick(course, now);
  const judged = moved.state.phase === 'following' ? judgeAgain(course, moved.state) : { ...moved, events: [] };
  const { state, events: prompts } = speak(course, judged.state);
  const events = [...moved.events, ...judged.events, ...prompts];
  return { state, events: state.phase === 'arrived' ? [...events, { type: 'arrived' }] : events };
}
