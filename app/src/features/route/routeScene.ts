import type { Route } from '@bjnav/core/api';
import {
  boundsOf,
  CENTRAL_BEIJING,
  type LatLng,
  measureLine,
  positionAt,
  sliceLine,
  type Vertex,
} from '@bjnav/core/geo';
import { joinedSpans, type Span } from '@bjnav/core/rules';
import type { SceneCamera, SceneLine, SceneMarker } from '@/features/mapView/scene';
import type { RouteItem } from './routeItems';

const CITY_ZOOM = 11;
const JUNCTION_ZOOM = 15;
/** A shorter stretch is shown as a place, since fitting it would zoom in past the map's detail. */
const SHORTEST_FIT_M = 500;

/** The other routes under the chosen one, and on top of it the stretches that the list marks red or amber. */
export function routeLines(routes: readonly Route[], chosen: Route, items: readonly RouteItem[]): SceneLine[] {
  const line = measureLine(chosen.polyline);
  const others = routes.filter((route) => route !== chosen);
  return [
    ...others.map(({ id, polyline }): SceneLine => ({ id, role: 'other', vertices: polyline })),
    { id: chosen.id, role: 'chosen', vertices: chosen.polyline },
    ...(['caution', 'restricted'] as const).flatMap((tone) =>
      joinedSpans(items.filter((item) => item.tone === tone).flatMap(({ spans }) => spans)).map(
        ({ fromM, toM }): SceneLine => ({
          id: `${tone}:${fromM}`,
          role: tone === 'caution' ? 'caveat' : tone,
          vertices: sliceLine(line, fromM, toM),
        }),
      ),
    ),
  ];
}

/** A marker for each listed point, and one where the route drives into a closed zone. */
export function routeMarkers(route: Route, items: readonly RouteItem[], shownId: string | undefined): SceneMarker[] {
  const line = measureLine(route.polyline);
  return items.flatMap(({ id, tone, title, spans: [{ fromM }] }) => {
    const point = route.points.find((passed) => passed.point.id === id)?.point;
    if (!point && (tone !== 'restricted' || fromM === 0)) return [];
    const { lat, lng } = point ?? positionAt(line, fromM);
    const emphasis = id === shownId ? 'selected' : tone === 'neutral' ? 'quiet' : 'strong';
    return { id, kind: point?.kind ?? 'restriction', lat, lng, emphasis, label: title };
  });
}

export function spanCamera(route: Route, spans: readonly Span[], key: string): SceneCamera {
  const line = measureLine(route.polyline);
  const { fromM } = spans[0];
  const { toM } = spans[spans.length - 1];
  if (toM - fromM < SHORTEST_FIT_M)
    return { mode: 'center', key, center: positionAt(line, fromM), zoom: JUNCTION_ZOOM };
  return { mode: 'fit', key, bounds: boundsOf(sliceLine(line, fromM, toM)) };
}

/** Fits the routes and the trip's ends, or as many ends as are known. */
export function tripCamera(routes: readonly Route[], ends: readonly LatLng[]): SceneCamera {
  const vertices = [...ends.map(({ lat, lng }): Vertex => [lat, lng]), ...routes.flatMap(({ polyline }) => polyline)];
  const bounds = boundsOf(vertices);
  const key = Object.values(bounds).join();
  if (measureLine(vertices).lengthM >= SHORTEST_FIT_M) return { mode: 'fit', key, bounds };
  return { mode: 'center', key, center: ends[0] ?? CENTRAL_BEIJING, zoom: ends.length > 1 ? JUNCTION_ZOOM : CITY_ZOOM };
}
