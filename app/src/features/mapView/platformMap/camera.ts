import type { LatLng } from '@bjnav/core/geo';
import type { Camera, LatLng as Coordinate } from 'react-native-maps';
import { metresPerPoint, type Size, type Viewport, ZOOM_OFFSET } from '../viewport';

/** MapKit's camera sees 30 degrees from the top of the view to the bottom. */
const ALTITUDE_PER_METRE_SEEN = 1 / (2 * Math.tan(Math.PI / 12));

export const toCoordinate = ({ lat, lng }: LatLng): Coordinate => ({ latitude: lat, longitude: lng });
export const fromCoordinate = ({ latitude, longitude }: Coordinate): LatLng => ({ lat: latitude, lng: longitude });

export const altitudeAt = (lat: number, zoom: number, { height }: Size): number =>
  metresPerPoint(lat, zoom) * height * ALTITUDE_PER_METRE_SEEN;

/** Google's map reads the zoom, and Apple's the altitude. */
export const toCamera = ({ center, zoom, heading }: Viewport, size: Size): Camera => ({
  center: toCoordinate(center),
  heading,
  pitch: 0,
  zoom: zoom + ZOOM_OFFSET,
  altitude: altitudeAt(center.lat, zoom, size),
});

export const fromCamera = ({ center, heading, altitude, zoom = 0 }: Camera, size: Size): Viewport => ({
  center: fromCoordinate(center),
  heading,
  zoom: altitude ? Math.log2(altitudeAt(center.latitude, 0, size) / altitude) : zoom - ZOOM_OFFSET,
});
