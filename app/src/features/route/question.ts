import type { RouteQuestion } from '@bjnav/core/api';
import { distanceM, type LatLng } from '@bjnav/core/geo';
import type { Fix } from '@bjnav/core/guidance';
import type { Language, VehicleTraits } from '@bjnav/core/rules';
import type { RouteState, TripEnd } from './routeSlice';

const SAME_PLACE_M = 10;
/** In m/s. Slower than this, a phone's heading is noise. */
const DRIVING_SPEED = 3;

/** What keeps a trip from being planned. `position` is an end at the driver's position while that is not known. */
export type Gap = 'start' | 'end' | 'position' | 'sameEnds';

export interface Circumstances {
  here: Fix | null;
  vehicle: VehicleTraits | null;
  lang: Language;
  nowMs: number;
}

/** A chosen departure that has gone by means now, which is null. */
export const departureOf = ({ departMs }: RouteState, nowMs: number): number | null =>
  departMs !== null && departMs > nowMs ? departMs : null;

export function placeOf(end: TripEnd | null, here: Fix | null): LatLng | null {
  const place = end === 'here' ? here : end;
  return place && { lat: place.lat, lng: place.lng };
}

function motionOf(fix: Fix | null): Pick<RouteQuestion, 'heading' | 'speed'> {
  if (!fix?.speed || fix.speed < DRIVING_SPEED || fix.heading === null) return {};
  return { heading: Math.round(fix.heading), speed: Math.round(fix.speed) };
}

export function questionFor(draft: RouteState, { here, vehicle, lang, nowMs }: Circumstances): RouteQuestion | Gap {
  if (!draft.end) return 'end';
  if (!draft.start) return 'start';
  const from = placeOf(draft.start, here);
  const to = placeOf(draft.end, here);
  if (!from || !to) return 'position';
  if (distanceM(from, to) < SAME_PLACE_M) return 'sameEnds';
  const departMs = departureOf(draft, nowMs) ?? undefined;
  return { from, to, vehicle, lang, departMs, ...motionOf(draft.start === 'here' ? here : null) };
}
