// Google's map.
import { type ImageStyle, PixelRatio } from 'react-native';
import type { MapViewProps } from 'react-native-maps';
import { MAX_ZOOM, MIN_ZOOM, ZOOM_OFFSET } from '../viewport';

/** It takes widths in points, but dashes in pixels. */
export const UNITS_PER_DASH_POINT = PixelRatio.get();

export const turnedBy = (degrees: number): { rotation?: number; style?: ImageStyle } => ({ rotation: degrees });

export const zoomLimits = (): MapViewProps => ({
  minZoomLevel: MIN_ZOOM + ZOOM_OFFSET,
  maxZoomLevel: MAX_ZOOM + ZOOM_OFFSET,
});
