/** A WGS-84 position. */
export interface LatLng {
  lat: number;
  lng: number;
}

/** A polyline vertex: latitude first. */
export type Vertex = [lat: number, lng: number];

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const RADIANS = Math.PI / 180;

// The ellipsoid's scale at 40° N, which holds to 0.02% across the municipality.
export const METRES_PER_LAT = 111_035;
export const metresPerLng = (lat: number): number => 111_474 * Math.cos(lat * RADIANS);

export const CENTRAL_BEIJING: LatLng = { lat: 39.9075, lng: 116.3913 };

export const toLatLng = ([lat, lng]: Vertex): LatLng => ({ lat, lng });

/** `distanceM` without the objects, for hot loops. */
export function metresBetween(latA: number, lngA: number, latB: number, lngB: number): number {
  const east = (lngB - lngA) * metresPerLng((latA + latB) / 2);
  const north = (latB - latA) * METRES_PER_LAT;
  return Math.sqrt(east * east + north * north);
}

export const distanceM = (a: LatLng, b: LatLng): number => metresBetween(a.lat, a.lng, b.lat, b.lng);

/** Degrees clockwise from north, 0 to 360. */
export function bearing(from: LatLng, to: LatLng): number {
  const east = (to.lng - from.lng) * metresPerLng(from.lat);
  const north = (to.lat - from.lat) * METRES_PER_LAT;
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The turn from one bearing to another, -180 to 180; right is positive. */
export const turnAngle = (from: number, to: number): number => ((((to - from) % 360) + 540) % 360) - 180;

export function moveBy(from: LatLng, heading: number, metres: number): LatLng {
  return {
    lat: from.lat + (metres * Math.cos(heading * RADIANS)) / METRES_PER_LAT,
    lng: from.lng + (metres * Math.sin(heading * RADIANS)) / metresPerLng(from.lat),
  };
}

export function boundsOf(vertices: Iterable<Vertex>): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const vertex of vertices) {
    bounds.south = Math.min(bounds.south, vertex[0]);
    bounds.north = Math.max(bounds.north, vertex[0]);
    bounds.west = Math.min(bounds.west, vertex[1]);
    bounds.east = Math.max(bounds.east, vertex[1]);
  }
  return bounds;
}

export const isWithin = ({ south, west, north, east }: Bounds, { lat, lng }: LatLng): boolean =>
  lat >= south && lat <= north && lng >= west && lng <= east;
