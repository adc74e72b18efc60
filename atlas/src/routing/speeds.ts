import { interpolate } from '@bjnav/core/geo';
import { factBits } from '@bjnav/core/rules';
import { RoadClass, RoadFlag, type RoadGraph } from '../pack/roads';

// Both are in km/h, by `RoadClass`.
const CITY_BY_DAY = [52, 38, 28, 24, 21, 17, 14, 9, 11, 8];
const EMPTY_ROAD = [110, 80, 65, 55, 45, 35, 25, 12, 15, 12];
const RAMP_KMH = 30;
const SIDE_ROAD_KMH = 23;
const COMPOUND_KMH = 10;

/** How much faster than in the city traffic runs out to the 6th Ring, and from there on. */
const SUBURBS = 1.25;
const COUNTRY = 1.45;

const CITY = factBits(['ring5.inside', 'ring5.on']);
const WITHIN_RING6 = factBits(['ring6.inside']);
const INNER_RINGS = factBits(['ring2.on', 'ring3.on', 'ring4.on']);
const OUTER_RINGS = factBits(['ring5.on', 'ring6.on']);
const EXPRESSWAY = factBits(['expressway']);

/** The mapped class changes along a ring, and the driving does not. */
export function drivingClass({ facts, roadClass }: RoadGraph, segment: number): number {
  if (facts[segment] & OUTER_RINGS) return RoadClass.motorway;
  return facts[segment] & INNER_RINGS ? RoadClass.trunk : roadClass[segment];
}

/** A main carriageway of a ring or an expressway, which is entered and left only by ramps. */
export function isExpressway({ facts, flags, roadClass }: RoadGraph, segment: number): boolean {
  if (facts[segment] & (INNER_RINGS | OUTER_RINGS)) return true;
  if (flags[segment] & (RoadFlag.link | RoadFlag.sideRoad)) return false;
  return roadClass[segment] === RoadClass.motorway || (facts[segment] & EXPRESSWAY) !== 0;
}

/** In m/s. No hour is quiet enough to beat it. */
export function topSpeed(roads: RoadGraph, segment: number): number {
  return Math.min(EMPTY_ROAD[drivingClass(roads, segment)], roads.maxSpeedKmh[segment] || Infinity) / 3.6;
}

function cityKmh(roads: RoadGraph, segment: number): number {
  const kmh = CITY_BY_DAY[drivingClass(roads, segment)];
  const flags = isExpressway(roads, segment) ? 0 : roads.flags[segment];
  if (flags & RoadFlag.endsOnly) return Math.min(kmh, COMPOUND_KMH);
  if (flags & RoadFlag.sideRoad) return Math.min(kmh, SIDE_ROAD_KMH);
  return flags & (RoadFlag.link | RoadFlag.roundabout) ? Math.min(kmh, RAMP_KMH) : kmh;
}

/** By segment, in m/s: the speed between junctions by day, outside the rush hours. */
export function daySpeeds(roads: RoadGraph): Float32Array {
  const knowsCity = roads.facts.some((facts) => facts & CITY);
  return Float32Array.from(roads.facts, (facts, segment) => {
    const ease = !knowsCity || facts & CITY ? 1 : facts & WITHIN_RING6 ? SUBURBS : COUNTRY;
    return Math.min((cityKmh(roads, segment) * ease) / 3.6, topSpeed(roads, segment));
  });
}

// Recorded trips inside the 5th Ring had medians of 23 km/h in the weekday peaks, 29 by day and 41 at night.
const PEAK = 29 / 23;
const NIGHT = 29 / 41;
const HOURS = [5.5, 7, 9, 10, 16, 17, 19, 20, 22.5];
const WORKDAY = [NIGHT, PEAK, PEAK, 1, 1, PEAK, PEAK, 1, NIGHT];
const DAY_OFF = [NIGHT, NIGHT, 1, 1, 1, 1, 1, 1, NIGHT];

/** Driving time at this Beijing hour, as a multiple of the time by day. */
export const paceAt = (hour: number, workday: boolean): number =>
  interpolate(HOURS, workday ? WORKDAY : DAY_OFF, hour % 24);
