import type { PointKind, RestrictionPoint } from '@bjnav/core/api';
import { type Language, matchesKinds, pointBinds, type Rulebook, type VehicleTraits } from '@bjnav/core/rules';
import { addDays } from '@bjnav/core/time';
import type { SceneMarker } from '@/features/mapView/scene';
import { pointTitle } from '@/features/points/pointWords';

const DAYS_OF_WARNING = 7;

/** The points of the layers that are on, within their dates. An operator's show a week before they begin. */
export function shownPoints(
  points: readonly RestrictionPoint[],
  layers: Record<PointKind, boolean>,
  today: string,
): RestrictionPoint[] {
  const horizon = addDays(today, DAYS_OF_WARNING);
  return points.filter(
    ({ kind, source, validFrom, validTo }) =>
      layers[kind] && validFrom <= (source === 'operator' ? horizon : today) && (validTo ?? today) >= today,
  );
}

/** Those about this car first, then those already in force, then the newest. */
export function rankedNotices(
  points: readonly RestrictionPoint[],
  vehicle: VehicleTraits | null,
  today: string,
): RestrictionPoint[] {
  const rank = ({ appliesTo, validFrom }: RestrictionPoint): number =>
    (vehicle && !matchesKinds(appliesTo, vehicle) ? 2 : 0) + (validFrom > today ? 1 : 0);
  return points
    .filter(({ kind }) => kind === 'notice')
    .sort((a, b) => rank(a) - rank(b) || b.validFrom.localeCompare(a.validFrom));
}

export function pointMarkers(
  points: readonly RestrictionPoint[],
  rulebook: Rulebook | null,
  vehicle: VehicleTraits | null,
  nowMs: number,
  lang: Language,
): SceneMarker[] {
  return points.map((point) => {
    const { id, kind, lat, lng } = point;
    const binds = rulebook && vehicle && pointBinds(rulebook, point, vehicle, nowMs);
    return { id, kind, lat, lng, label: pointTitle(point, lang), emphasis: binds ? 'strong' : 'quiet' };
  });
}
