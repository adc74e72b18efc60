import { CENTRAL_BEIJING, METRES_PER_LAT, metresPerLng } from '@bjnav/core/geo';

// Spatial indexes need one flat plane. This one is true to within 2% across the municipality.
const METRES_PER_LNG = metresPerLng(CENTRAL_BEIJING.lat);

export const eastM = (lng: number): number => (lng - CENTRAL_BEIJING.lng) * METRES_PER_LNG;
export const northM = (lat: number): number => (lat - CENTRAL_BEIJING.lat) * METRES_PER_LAT;

/** A distance on the plane that surely covers this many metres on the ground. */
export const covering = (metres: number): number => metres * 1.03 + 1;
