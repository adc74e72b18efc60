import type { LatLng } from '@bjnav/core/geo';
import type { TileSource } from '@/hooks/useTiles';
import type { SceneViewProps } from './scene';
import type { Size, Viewport } from './viewport';

/** What SceneView hands to each map library's view. The scene holds only the markers to draw, the top one last. */
export interface CanvasProps extends Omit<SceneViewProps, 'onLinePress'> {
  tiles: TileSource[];
  size: Size;
  /** Where the map last came to rest, and at first where it should open. */
  viewport: Viewport;
  onTap: (at: LatLng) => void;
  onRest: (viewport: Viewport) => void;
}
