import type { PointKind } from '@bjnav/core/api';
import type { Bounds, LatLng, MeasuredLine, Vertex } from '@bjnav/core/geo';

/** The view draws these itself, since their size follows its zoom. */
type ArrowRole = 'direction' | 'turn';

export interface SceneLine {
  id: string;
  /** `restricted` is red and dashed, and `caveat` amber. A zone's tone marks an avenue, which is no part of a route. */
  role: 'other' | 'chosen' | 'driven' | 'caveat' | 'restricted' | SceneZone['tone'] | ArrowRole;
  vertices: readonly Vertex[];
}

export interface SceneZone {
  id: string;
  tone: 'closed' | 'uncertain';
  outline: readonly Vertex[];
}

export interface SceneMarker extends LatLng {
  id: string;
  kind: PointKind | 'start' | 'end' | 'station';
  /** `strong` binds the chosen car, and `selected` is the one being looked at. */
  emphasis: 'quiet' | 'strong' | 'selected';
  label: string;
}

/** The driver's own position: a dot, or an arrow when the heading is known. */
export interface SceneCar extends LatLng {
  heading: number | null;
  estimated: boolean;
}

/** The next maneuver, as a place on the route. */
export interface SceneTurn {
  line: MeasuredLine;
  atM: number;
}

/** A road's name beside a junction. It stays upright, unlike the names in the tiles. */
export interface SceneSign extends LatLng {
  text: string;
  side: 'left' | 'right';
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** `center` and `fit` move the map once for each new `key`. `follow` moves it on every change. `free` leaves it. */
export type SceneCamera =
  | { mode: 'center'; key: string; center: LatLng; zoom: number }
  | { mode: 'fit'; key: string; bounds: Bounds }
  | { mode: 'follow'; center: LatLng; zoom: number; heading: number }
  | { mode: 'free' };

/** All that a map view draws. Zooms are MapLibre's: 11 shows the 2nd Ring on a phone, and 16 a junction. */
export interface MapScene {
  lines: readonly SceneLine[];
  zones: readonly SceneZone[];
  markers: readonly SceneMarker[];
  car: SceneCar | null;
  turn?: SceneTurn;
  sign?: SceneSign;
  camera: SceneCamera;
  /** What the screen's own panels cover. The camera and the map credit keep clear of it. */
  insets: Insets;
}

export interface SceneViewProps {
  scene: MapScene;
  onMarkerPress?: (id: string) => void;
  onLinePress?: (id: string) => void;
  onLongPress?: (at: LatLng) => void;
  /** The driver moved the map by hand. */
  onPan?: () => void;
}
