import type { LatLng } from '../geo';
import type { HeldPermit, Language, VehicleTraits } from '../rules';
import { beijingIso } from '../time';

/** What a client asks `GET /route`. */
export interface RouteQuestion {
  from: LatLng;
  to: LatLng;
  vehicle: VehicleTraits | null;
  lang: Language;
  /** Now, when left out. */
  departMs?: number;
  heading?: number;
  /** The car's speed in m/s, so that the first turn is not too near to take. */
  speed?: number;
  /** Which of a 主路 and its 辅路 the driver says the car is on. */
  startOn?: 'main' | 'service';
}

const position = ({ lat, lng }: LatLng): string => `${lat.toFixed(6)},${lng.toFixed(6)}`;

const permitText = ({ type, from, to, simulated }: HeldPermit): string =>
  `${type}:${from}:${to}${simulated ? ':simulated' : ''}`;

export function routeQueryString({
  from,
  to,
  vehicle,
  lang,
  departMs,
  heading,
  speed,
  startOn,
}: RouteQuestion): string {
  const { permits = [], ...traits } = vehicle ?? {};
  const departAt = departMs === undefined ? undefined : beijingIso(departMs);
  const single = { from: position(from), to: position(to), lang, departAt, heading, speed, startOn, ...traits };
  return [...Object.entries(single), ...permits.map((permit) => ['permit', permitText(permit)])]
    .flatMap(([name, value]) => (value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
}
