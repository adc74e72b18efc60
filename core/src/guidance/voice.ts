// Chooses the one thing to say now. Nothing is queued: whatever must wait is weighed afresh at the next step.
import type { Course } from './course';
import { distanceToStart } from './joining';
import { MANDARIN, speakingMs } from './mandarin';
import type { Guidance, GuidanceStep, Prompt, Voice, Warning } from './state';
import { turnCue } from './turnPrompts';
import { dueWarnings } from './warnings';

/** A warning's first words, which carry its point, take about this long. */
const GIST_MS = 3000;

export const openingVoice = (opening: string, said: Voice['said'] = new Set()): Voice => ({
  opening,
  maneuver: 0,
  stage: 0,
  mentioned: 0,
  quietAtMs: -Infinity,
  lastId: '',
  said,
});

const remark = (id: string, text: string, maneuver?: number): Prompt => ({
  type: 'prompt',
  id,
  text,
  maneuvers: maneuver === undefined ? [] : [maneuver],
  urgent: false,
});

const without = (said: Voice['said'], id: string): Voice['said'] => new Set([...said].filter((other) => other !== id));

function say(state: Guidance, prompt: Prompt, changes: Partial<Voice> = {}): GuidanceStep {
  const { opening } = state.voice;
  // A turn that is upon the car has no time for a greeting.
  const text = opening && (!prompt.urgent || state.track.motion?.standing) ? `${opening}，${prompt.text}` : prompt.text;
  const voice = {
    ...state.voice,
    ...changes,
    opening: null,
    lastId: prompt.id,
    quietAtMs: state.atMs + speakingMs(text),
  };
  return { state: { ...state, voice }, events: [{ ...prompt, text, urgent: prompt.urgent || opening !== null }] };
}

function speakOnRoute(course: Course, state: Guidance): GuidanceStep {
  const { voice, atMs } = state;
  const { prompt, maneuver, stage, roomMs, cutInMs } = turnCue(course, state);
  const sayTurn = (turn: Prompt, said = voice.said): GuidanceStep =>
    say(state, turn, { maneuver, stage, said, mentioned: turn.maneuvers.at(-1) ?? voice.mentioned });
  const busy = atMs < voice.quietAtMs;
  if (prompt?.urgent) return sayTurn(prompt, busy ? without(voice.said, voice.lastId) : voice.said);
  if (busy) return { state, events: [] };

  // A pressing warning is tried even though a turn may cut it short. Any that is cut is said again.
  const fits = ({ words }: Warning): boolean => speakingMs(words()) <= roomMs;
  const triedId = ({ id }: Warning): string => `${id}:${cutInMs >= GIST_MS ? 'gist' : 'begun'}`;
  const warning = dueWarnings(course, state).find(
    (due) => fits(due) || (due.weight === 'pressing' && !voice.said.has(triedId(due))),
  );
  if (warning && !(prompt && warning.weight === 'minor')) {
    const said = new Set(voice.said).add(warning.id).add(triedId(warning));
    return say(state, remark(warning.id, warning.words(), warning.maneuver), { said });
  }
  return prompt ? sayTurn(prompt) : { state, events: [] };
}

export function speak(course: Course, state: Guidance): GuidanceStep {
  const {
    phase,
    voice,
    since,
    track: { motion },
  } = state;
  // Once the estimate has run out, any distance would be a guess.
  if (phase === 'following' && state.signal !== 'lost') return speakOnRoute(course, state);
  if (phase === 'arrived') {
    return say(state, { ...remark('arrived', MANDARIN.arrived, course.route.maneuvers.length - 1), urgent: true });
  }
  if (phase === 'approaching' && voice.opening && motion?.intervalMs && since.rejoining === undefined) {
    return say(state, remark('approach', MANDARIN.goToStart(distanceToStart(course, motion))));
  }
  return { state, events: [] };
}
