import type { ManeuverType } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import type { Bilingual } from '@bjnav/core/rules';
import type { Side } from './drive';

/** All that is to be said of one maneuver, in no language yet. */
export interface Cue {
  type: ManeuverType;
  at: LatLng;
  alongM: number;
  /** The road that the maneuver leads straight onto. */
  onto?: Bilingual | null;
  /** Set when `onto` is the road that the car is already on. */
  stays?: boolean;
  /** What kind of carriageway is taken, where that tells it from its neighbour. */
  way?: 'main' | 'side' | 'ramp' | 'bridge' | 'tunnel';
  /** What the sign says, or else the named road that the route reaches next. */
  towards?: Bilingual | null;
  /** The bridge at which it happens. */
  bridge?: Bilingual | null;
  /** For an exit: the road that is left, and the exit's own number or name. */
  leaves?: Bilingual | null;
  exitRef?: string;
  exitName?: Bilingual | null;
  /** Which exit of a roundabout. */
  exitNumber?: number;
  /** For the departure: 0 is north, 1 north-east and so on. */
  compassPoint?: number;
  /** For the arrival. */
  side?: Side;
  shortOfDestination?: boolean;
}
