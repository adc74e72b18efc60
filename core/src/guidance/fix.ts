import type { LatLng } from '../geo';

/** One position report, from a phone, a trace file or the simulated drive. */
export interface Fix extends LatLng {
  atMs: number;
  accuracyM: number | null;
  /** Metres a second. */
  speed: number | null;
  heading: number | null;
}

const USUAL_ACCURACY_M = 15;

export const accuracyOf = (fix: Fix): number => fix.accuracyM ?? USUAL_ACCURACY_M;
