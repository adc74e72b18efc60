import type { Maneuver } from '../api';
import { clamp } from '../geo';
import { type Course, nextManeuverIndex } from './course';
import { MANDARIN, speakingMs } from './mandarin';
import type { Guidance, Prompt } from './state';

/** A maneuver's prompts in order: on a long leg before it, at 500 m, at 100 m, and at the maneuver. */
const STAGES = ['leg', 'far', 'near', 'now'] as const;
const [LEG, FAR, NEAR, NOW] = STAGES.keys();

const FAR_M = 500;
const NEAR_M = 100;
const LONG_LEG_M = 1000;
const CHAIN_M = 150;
const CLUSTER_M = 40;
/** A slow or standing car may be up to this speed by the end of a sentence. */
const BRISK_SPEED = 10;
/** Two prompts for one turn with less silence than this between them are one too many. */
const BREATH_MS = 3000;
/** At the maneuver, a longer sentence would still be going on after it. */
const LAST_WORDS_MS = 3000;

export interface TurnCue {
  maneuver: number;
  stage: number;
  /** What is due and not too late to say. */
  prompt: Prompt | null;
  /** The time until a maneuver next wants the voice, and until it would cut in. */
  roomMs: number;
  cutInMs: number;
}

/** Each prompt starts early by about the ground covered while it is said. */
const triggersM = (speed: number): number[] => [
  Infinity,
  FAR_M + Math.min(1.5 * speed, 50),
  NEAR_M + Math.min(2 * speed, 60),
  clamp(3.5 * speed, 30, 90),
];

/** The maneuvers that follow this one too closely for prompts of their own. */
export function chainedAfter(maneuvers: readonly Maneuver[], index: number): Maneuver[] {
  const chain: Maneuver[] = [];
  for (const limitM of [CHAIN_M, CLUSTER_M]) {
    const [last, next] = [maneuvers[index + chain.length], maneuvers.at(index + chain.length + 1)];
    if (!next || next.distanceFromStartM - last.distanceFromStartM > limitM) break;
    chain.push(next);
  }
  return chain;
}

function promptFor(
  maneuvers: readonly Maneuver[],
  index: number,
  stage: number,
  aheadM: number,
  known: boolean,
): Prompt {
  const { spoken, spokenShort } = maneuvers[index];
  const chain = stage >= NEAR ? chainedAfter(maneuvers, index) : [];
  const action = known ? spokenShort : spoken;
  const texts = [
    MANDARIN.carryOn(index === 1 ? maneuvers[0].road : null, aheadM),
    MANDARIN.inDistance(Math.min(aheadM, FAR_M), spoken),
    MANDARIN.inDistance(Math.min(aheadM, NEAR_M), action),
    chain.length > 0 || (known && speakingMs(spoken) > LAST_WORDS_MS) ? spokenShort : spoken,
  ];
  return {
    type: 'prompt',
    id: `maneuver:${index}:${STAGES[stage]}`,
    text: texts[stage] + MANDARIN.chain(chain),
    maneuvers: stage === LEG ? [] : [index, ...chain.map((_, i) => index + i + 1)],
    urgent: stage >= NEAR,
  };
}

export function turnCue(course: Course, { traveledM, track, voice }: Guidance): TurnCue {
  const { maneuvers } = course.route;
  const maneuver = nextManeuverIndex(course, traveledM);
  const aheadM = maneuvers[maneuver].distanceFromStartM - traveledM;
  const speed = track.motion?.speed ?? 0;
  const triggers = triggersM(speed);
  // The arrival is announced when it happens, not at a distance.
  const lastStage = maneuver === maneuvers.length - 1 ? NEAR : NOW;
  const stage = Math.min(
    lastStage,
    triggers.findLastIndex((triggerM) => aheadM <= triggerM),
  );
  const msUntil = (later: number): number =>
    (1000 * (aheadM - (later <= lastStage ? triggers[later] : 0))) / Math.max(speed, BRISK_SPEED);
  const cue = {
    maneuver,
    stage,
    prompt: null,
    roomMs: msUntil(stage + 1),
    cutInMs: msUntil(Math.max(NEAR, stage + 1)),
  };

  const stageSaid = voice.maneuver === maneuver ? voice.stage : -1;
  // An estimate that ran a little past a turn is taken back, and the turn is not called twice.
  if (stage <= stageSaid || (stage === NOW && maneuver < voice.maneuver)) return cue;
  const prompt = promptFor(maneuvers, maneuver, stage, aheadM, stageSaid >= FAR);
  const news = stageSaid >= FAR || prompt.maneuvers.some((index) => index > voice.mentioned);
  const spareMs = cue.roomMs - speakingMs(prompt.text);
  const worthSaying = [
    voice.opening !== null || aheadM >= LONG_LEG_M,
    voice.opening !== null || spareMs >= (aheadM >= FAR_M - NEAR_M ? 0 : BREATH_MS),
    aheadM >= NEAR_M || (news && (spareMs >= 0 || stage === lastStage)),
    news || aheadM >= speed,
  ];
  return worthSaying[stage] ? { ...cue, prompt } : cue;
}
