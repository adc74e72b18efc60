import { Asset } from 'expo-asset';
import type { ImageRequireSource } from 'react-native';
import { MARKER_PIXELS_PER_POINT } from '@/theme';
import type { SceneCar, SceneMarker } from './scene';

/** Drawn by scripts/drawArtwork.ts. Each is a square centred on the place that it marks. */
export const PICTURES = {
  'camera-quiet': require('../../../assets/markers/camera-quiet.png'),
  'camera-selected': require('../../../assets/markers/camera-selected.png'),
  'camera-strong': require('../../../assets/markers/camera-strong.png'),
  'car-arrow-estimated': require('../../../assets/markers/car-arrow-estimated.png'),
  'car-arrow': require('../../../assets/markers/car-arrow.png'),
  'car-dot-estimated': require('../../../assets/markers/car-dot-estimated.png'),
  'car-dot': require('../../../assets/markers/car-dot.png'),
  end: require('../../../assets/markers/end.png'),
  'notice-quiet': require('../../../assets/markers/notice-quiet.png'),
  'notice-selected': require('../../../assets/markers/notice-selected.png'),
  'notice-strong': require('../../../assets/markers/notice-strong.png'),
  'restriction-quiet': require('../../../assets/markers/restriction-quiet.png'),
  'restriction-selected': require('../../../assets/markers/restriction-selected.png'),
  'restriction-strong': require('../../../assets/markers/restriction-strong.png'),
  start: require('../../../assets/markers/start.png'),
  'station-quiet': require('../../../assets/markers/station-quiet.png'),
  'station-selected': require('../../../assets/markers/station-selected.png'),
  'station-strong': require('../../../assets/markers/station-strong.png'),
} satisfies Record<string, ImageRequireSource>;

export type PictureName = keyof typeof PICTURES;

export const markerPicture = ({ kind, emphasis }: SceneMarker): PictureName =>
  kind === 'start' || kind === 'end' ? kind : `${kind}-${emphasis}`;

export const carPicture = ({ heading, estimated }: SceneCar): PictureName =>
  `car-${heading === null ? 'dot' : 'arrow'}${estimated ? '-estimated' : ''}`;

/** In points. */
export const pictureSide = (name: PictureName): number =>
  (Asset.fromModule(PICTURES[name]).width ?? 0) / MARKER_PIXELS_PER_POINT;
