import { distanceM } from '@bjnav/core/geo';
import { useMemo, useState } from 'react';
import { directionMarks, turnArrow } from './arrows';
import type { MapScene, SceneLine } from './scene';
import { metresPerPoint, type Size, type Viewport } from './viewport';

/** How far the map may move, in points, before the marks are laid out again. */
const SLACK = 150;

export function useArrows({ lines, turn }: MapScene, viewport: Viewport, { width, height }: Size): SceneLine[] {
  const route = lines.find(({ role }) => role === 'chosen')?.vertices;
  const zoom = Math.round(viewport.zoom * 2) / 2;
  const [center, setCenter] = useState(viewport.center);
  const pointM = metresPerPoint(center.lat, zoom);
  if (distanceM(center, viewport.center) > SLACK * pointM) setCenter(viewport.center);
  const reachM = (Math.hypot(width, height) / 2 + SLACK) * pointM;
  return useMemo(
    () => [...(route ? directionMarks(route, zoom, center, reachM) : []), ...(turn ? turnArrow(turn, zoom) : [])],
    [route, turn, zoom, center, reachM],
  );
}
