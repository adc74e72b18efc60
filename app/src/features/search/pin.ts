import type { LatLng } from '@bjnav/core/geo';
import type { SceneMarker } from '@/features/mapView/scene';

export const coordinatesOf = ({ lat, lng }: LatLng): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The marker, if any, for the spot of a long press. */
export const pinMarkers = (pin: LatLng | null): SceneMarker[] =>
  pin ? [{ ...pin, id: 'pin', kind: 'end', emphasis: 'selected', label: coordinatesOf(pin) }] : [];
