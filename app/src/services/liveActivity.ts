import type { ManeuverType } from '@bjnav/core/api';
import { requireOptionalNativeModule } from 'expo';
import { inTurn } from '@/lib/inTurn';

export interface LiveActivityState {
  maneuver: ManeuverType;
  /** The texts are shown as given, so they are already in the driver's language. */
  distance: string;
  road: string;
  arrival: string;
  /** 0 to 1. */
  progress: number;
}

type NativeState = Omit<LiveActivityState, 'maneuver'> & { symbol: string };

interface LiveActivity<State> {
  start(state: State): Promise<void>;
  update(state: State): Promise<void>;
  /** Also clears an activity left by a run that was killed. */
  end(): Promise<void>;
}

/** SF Symbols that iOS 16 has. */
const SYMBOLS: Record<ManeuverType, string> = {
  depart: 'location.north.fill',
  straight: 'arrow.up',
  'slight-left': 'arrow.up.left',
  'slight-right': 'arrow.up.right',
  left: 'arrow.turn.up.left',
  right: 'arrow.turn.up.right',
  'sharp-left': 'arrow.down.left',
  'sharp-right': 'arrow.down.right',
  uturn: 'arrow.uturn.down',
  'keep-left': 'arrow.up.left',
  'keep-right': 'arrow.up.right',
  'keep-middle': 'arrow.up',
  'ramp-left': 'arrow.up.left',
  'ramp-right': 'arrow.up.right',
  'exit-left': 'arrow.up.left',
  'exit-right': 'arrow.up.right',
  roundabout: 'arrow.counterclockwise',
  'roundabout-exit': 'arrow.up.right',
  arrive: 'flag.checkered',
};

// modules/trip-activity, which only iOS builds contain.
const native = requireOptionalNativeModule<LiveActivity<NativeState>>('TripActivity');

const toNative = ({ maneuver, ...texts }: LiveActivityState): NativeState => ({ ...texts, symbol: SYMBOLS[maneuver] });

/** Native calls run side by side, so without this an end could overtake its start and leave the activity showing. */
const queue = inTurn(async (call: () => Promise<void> | undefined) => call());

/** The trip on the lock screen and in the dynamic island. It does nothing where they are not supported. */
export const liveActivity: LiveActivity<LiveActivityState> = {
  start: (state) => queue(() => native?.start(toNative(state))),
  update: (state) => queue(() => native?.update(toNative(state))),
  end: () => queue(() => native?.end()),
};
