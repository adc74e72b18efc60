// Apple's map.
import { CENTRAL_BEIJING } from '@bjnav/core/geo';
import type { ImageStyle } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, type Size } from '../viewport';
import { altitudeAt } from './camera';

export const UNITS_PER_DASH_POINT = 1;

/** It cannot turn a marker, so the picture turns inside it. */
export const turnedBy = (degrees: number): { rotation?: number; style?: ImageStyle } => ({
  style: { transform: [{ rotate: `${degrees}deg` }] },
});

export const zoomLimits = (size: Size): MapViewProps => ({
  cameraZoomRange: {
    minCenterCoordinateDistance: altitudeAt(CENTRAL_BEIJING.lat, MAX_ZOOM, size),
    maxCenterCoordinateDistance: altitudeAt(CENTRAL_BEIJING.lat, MIN_ZOOM, size),
  },
});
