import { type Bounds, clamp, type LatLng, moveBy } from '@bjnav/core/geo';
import { worldX, worldY } from '@bjnav/core/tiles';
import { sizes } from '@/theme';
import type { Insets, SceneCamera } from './scene';
import { metresPerPoint, MIN_ZOOM, type Size, type Viewport, worldPoints } from './viewport';

/** Where the camera should be. `focus` is at the middle of what `padding` leaves. */
export interface Pose {
  focus: LatLng;
  zoom: number;
  heading: number;
  padding: Insets;
}

const CLOSEST_FIT = 16;
/** The followed car sits this far down the clear part of the map, to show more of the road ahead. */
const CAR_HEIGHT = 0.7;
const LEAST_CLEAR_SHARE = 0.15;

/** On a small screen the panels may cover everything, and the map must still point somewhere. */
function leaveRoom({ top, right, bottom, left }: Insets, { width, height }: Size): Insets {
  const across = Math.min(1, ((1 - LEAST_CLEAR_SHARE) * width) / (left + right));
  const down = Math.min(1, ((1 - LEAST_CLEAR_SHARE) * height) / (top + bottom));
  return { top: top * down, right: right * across, bottom: bottom * down, left: left * across };
}

function zoomToFit({ south, west, north, east }: Bounds, clear: Size): number {
  const lessMarkers = (points: number): number => Math.max(points / 2, points - 2 * sizes.tightTarget);
  const fittingWorld = Math.min(
    lessMarkers(clear.width) / (worldX(east) - worldX(west)),
    lessMarkers(clear.height) / (worldY(south) - worldY(north)),
  );
  return clamp(Math.log2(fittingWorld / worldPoints(0)), MIN_ZOOM, CLOSEST_FIT);
}

export function poseFor(camera: Exclude<SceneCamera, { mode: 'free' }>, insets: Insets, size: Size): Pose {
  const padding = leaveRoom(insets, size);
  const clear = {
    width: size.width - padding.left - padding.right,
    height: size.height - padding.top - padding.bottom,
  };
  switch (camera.mode) {
    case 'center':
      return { focus: camera.center, zoom: camera.zoom, heading: 0, padding };
    case 'follow': {
      const top = padding.top + (2 * CAR_HEIGHT - 1) * clear.height;
      return { focus: camera.center, zoom: camera.zoom, heading: camera.heading, padding: { ...padding, top } };
    }
    case 'fit': {
      const { south, west, north, east } = camera.bounds;
      const focus = { lat: (south + north) / 2, lng: (west + east) / 2 };
      return { focus, zoom: zoomToFit(camera.bounds, clear), heading: 0, padding };
    }
  }
}

/** The same view, for a map whose camera takes no padding. */
export function viewportOf({ focus, zoom, heading, padding }: Pose): Viewport {
  const scale = metresPerPoint(focus.lat, zoom) / 2;
  const level = moveBy(focus, heading, (padding.top - padding.bottom) * scale);
  return { center: moveBy(level, heading + 90, (padding.right - padding.left) * scale), zoom, heading };
}
