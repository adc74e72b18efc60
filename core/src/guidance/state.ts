import type { Encounter } from '../rules';
import type { Match } from './matching';
import type { Carriageway } from './parallelRoads';
import type { Track } from './track';

/**
 * ```
 * approaching → following ⇄ offRoute
 * approaching → offRoute            any → arrived
 * ```
 */
export type GuidancePhase = 'approaching' | 'following' | 'offRoute' | 'arrived';

export type OffRouteCause = 'away' | 'elsewhere' | 'wrongWay' | 'beside';

/** Something that a fix can show and that counts only once it has lasted. */
export type Sign = OffRouteCause | 'rejoining' | 'atPin';

/** The restrictions still ahead, at the times that the car is now due to pass. */
export interface Outlook {
  judgedAtMs: number;
  ahead: readonly Encounter[];
  /** What the car would also meet by running early. */
  ifEarly: readonly Encounter[];
  /** The trip now runs outside the dates that the route's schedule covers. */
  expired: boolean;
  /** The troubles that the route was planned with, or that a new one has been asked for already. */
  known: ReadonlySet<string>;
  /** Those of them that came up on the way. */
  arisen: ReadonlySet<string>;
}

export interface Voice {
  /** What the first prompt starts with. Null once said. */
  opening: string | null;
  /** How far the prompts for the next maneuver have got. */
  maneuver: number;
  stage: number;
  /** The furthest maneuver that any prompt has named. */
  mentioned: number;
  /** About when the last prompt ends. */
  quietAtMs: number;
  lastId: string;
  /** The warnings that were heard to their end, and the tries at others. */
  said: ReadonlySet<string>;
}

export interface Guidance {
  phase: GuidancePhase;
  atMs: number;
  track: Track;
  /** Progress as shown: `confirmedM`, or an estimate beyond it while there are no fixes. */
  traveledM: number;
  confirmedM: number;
  signal: 'good' | 'estimated' | 'lost';
  /** Where the last believed fix lies on the route, if it does. */
  match: Match | null;
  /** The last place matched, and how far the car has moved since. */
  anchorM: number;
  adriftM: number;
  /** The nearest that the car has come to the start while approaching. */
  closestM: number;
  /** The route was planned from the car during the trip, so its start was not the driver's choice. */
  replanned: boolean;
  /** Up to here the driver's word, not GPS, says whether the car is on the 主路 or the 辅路. */
  vouchedToM: number;
  /** When each sign that still holds was first seen. */
  since: Partial<Record<Sign, number>>;
  outlook: Outlook;
  voice: Voice;
}

export interface Warning {
  id: string;
  /** `vital` goes before a maneuver's early prompts, and `pressing` does not even wait for room to finish. */
  weight: 'pressing' | 'vital' | 'minor';
  maneuver?: number;
  words(): string;
}

export interface Prompt {
  type: 'prompt';
  id: string;
  /** In Mandarin. */
  text: string;
  maneuvers: number[];
  /** It cannot wait for another prompt to end. */
  urgent: boolean;
}

export type GuidanceEvent =
  | { type: 'progress'; traveledM: number; remainingM: number; nextManeuverIndex: number; estimated: boolean }
  | Prompt
  | { type: 'offRoute'; cause: OffRouteCause; road?: Carriageway }
  | { type: 'rejoined' }
  /** The route can still be followed, but is no longer known to be as lawful as it was planned. */
  | { type: 'banAhead' }
  | { type: 'arrived' };

export interface GuidanceStep {
  state: Guidance;
  events: GuidanceEvent[];
}
