import type { Maneuver, Route } from '@bjnav/core/api';
import {
  bearing,
  boundsOf,
  headingAt,
  interpolate,
  type MeasuredLine,
  positionAt,
  sliceLine,
  toLatLng,
  turnAngle,
  type Vertex,
} from '@bjnav/core/geo';
import { type GuidanceView, isCertainBan } from '@bjnav/core/guidance';
import { type Encounter, joinedSpans, type Language } from '@bjnav/core/rules';
import type { SceneCamera, SceneLine, SceneMarker, SceneSign } from '@/features/mapView/scene';
import { pointWords } from '@/features/points/pointWords';

/** `free` is after the driver has moved the map by hand. */
export type Framing = { mode: 'follow' | 'free' } | { mode: 'overview'; askedAtMs: number };

const ZOOM_BY_SPEED = { speeds: [8, 25], zooms: [15.8, 14.8] };
const JUNCTION_ZOOM = 16.2;
const ZOOM_IN_FROM_M = 400;
const ZOOMED_IN_AT_M = 150;
const TURN_ARM_M = 50;
const SQUARE_TURN = 80;

/** Further out at speed, and in again for each junction. */
function followZoom(speed: number, toNextM: number): number {
  const cruising = interpolate(ZOOM_BY_SPEED.speeds, ZOOM_BY_SPEED.zooms, speed);
  return interpolate([ZOOMED_IN_AT_M, ZOOM_IN_FROM_M], [JUNCTION_ZOOM, cruising], toNextM);
}

export function tripCamera(route: Route, line: MeasuredLine, view: GuidanceView, framing: Framing): SceneCamera {
  if (framing.mode === 'free') return { mode: 'free' };
  const { car, toStartM, toNextM, traveledM } = view;
  const [start] = route.polyline;
  const here: Vertex = car ? [car.lat, car.lng] : start;
  if (framing.mode === 'overview') {
    return { mode: 'fit', key: `${route.id}:${framing.askedAtMs}`, bounds: boundsOf([here, ...route.polyline]) };
  }
  if (toStartM !== null && toStartM > ZOOMED_IN_AT_M) {
    // It fits again each time that the distance has changed by about a fifth.
    return { mode: 'fit', key: `approach:${Math.round(5 * Math.log(toStartM))}`, bounds: boundsOf([here, start]) };
  }
  const heading = car?.heading ?? headingAt(line, traveledM);
  return { mode: 'follow', center: toLatLng(here), zoom: followZoom(car?.speed ?? 0, toNextM), heading };
}

/** The sign stands ahead of the junction: over the road taken when that turns away squarely, and otherwise clear of it. */
export function roadSign(line: MeasuredLine, { road, lat, lng, distanceFromStartM }: Maneuver): SceneSign | undefined {
  if (!road) return undefined;
  const [from, to] = [-TURN_ARM_M, TURN_ARM_M].map((metres) => positionAt(line, distanceFromStartM + metres));
  const angle = turnAngle(bearing(from, { lat, lng }), bearing({ lat, lng }, to));
  const [taken, other] = angle > 0 ? (['right', 'left'] as const) : (['left', 'right'] as const);
  return { lat, lng, text: road, side: Math.abs(angle) >= SQUARE_TURN ? taken : other };
}

export const restrictedLines = (line: MeasuredLine, restrictions: readonly Encounter[], beyondM: number): SceneLine[] =>
  (['caveat', 'restricted'] as const).flatMap((role) =>
    joinedSpans(restrictions.filter((encounter) => isCertainBan(encounter) === (role === 'restricted'))).map(
      ({ fromM, toM }, index) => ({
        id: `${role}:${index}`,
        role,
        vertices: sliceLine(line, Math.max(fromM, beyondM), Math.max(toM, beyondM)),
      }),
    ),
  );

export function tripMarkers({ points, end }: Route, lang: Language): SceneMarker[] {
  const markers = points
    .filter(({ facesCar }) => facesCar)
    .map(({ point, binds }): [string, SceneMarker] => {
      const { id, kind, lat, lng } = point;
      return [
        id,
        { id, kind, lat, lng, emphasis: binds ? 'strong' : 'quiet', label: pointWords(point, null, lang).title },
      ];
    });
  return [...new Map(markers).values(), { ...end, id: 'end', kind: 'end', emphasis: 'strong' }];
}
