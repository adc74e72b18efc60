import type { RestrictionPoint } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { scheduleFor, type VehicleTraits } from '@bjnav/core/rules';
import { beijingDate } from '@bjnav/core/time';
import { useMemo } from 'react';
import { useAppSelector } from '@/app/hooks';
import type { MapScene, SceneMarker } from '@/features/mapView/scene';
import { selectPoints } from '@/features/reference/referenceSlice';
import { pinMarkers } from '@/features/search/pin';
import { selectSettings } from '@/features/settings/settingsSlice';
import { useClosedZones } from '@/hooks/useClosedZones';
import { useNow } from '@/hooks/useNow';
import { useRulebook } from '@/hooks/useRulebook';
import { useLanguage } from '@/i18n';
import { pointMarkers, rankedNotices, shownPoints } from './homePoints';

export interface HomeScene extends Pick<MapScene, 'lines' | 'zones' | 'markers'> {
  points: RestrictionPoint[];
  notices: RestrictionPoint[];
}

/** What the home map draws. Each part keeps its identity between fixes, so thousands of markers are not sent again. */
export function useHomeScene(vehicle: VehicleTraits | null, selectedId: string | null, pin: LatLng | null): HomeScene {
  const all = useAppSelector(selectPoints);
  const { layers } = useAppSelector(selectSettings);
  const { rulebook } = useRulebook();
  const lang = useLanguage();
  const nowMs = useNow();
  const today = beijingDate(nowMs);

  const points = useMemo(() => shownPoints(all, layers, today), [all, layers, today]);
  const notices = useMemo(() => rankedNotices(points, vehicle, today), [points, vehicle, today]);
  const judged = useMemo(
    () => pointMarkers(points, rulebook, vehicle, nowMs, lang),
    [points, rulebook, vehicle, nowMs, lang],
  );
  const markers = useMemo(
    (): SceneMarker[] => [
      ...judged.map((marker): SceneMarker => (marker.id === selectedId ? { ...marker, emphasis: 'selected' } : marker)),
      ...pinMarkers(pin),
    ],
    [judged, selectedId, pin],
  );
  const closures = useMemo(
    () =>
      layers.restriction && rulebook && vehicle ? scheduleFor(rulebook, vehicle, nowMs, nowMs).closures : undefined,
    [layers.restriction, rulebook, vehicle, nowMs],
  );
  return { ...useClosedZones(closures, nowMs, nowMs), markers, points, notices };
}
