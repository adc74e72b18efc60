import type { Route } from '@bjnav/core/api';
import type { LatLng } from '@bjnav/core/geo';
import { type ReactElement, useMemo } from 'react';
import type { Insets, SceneMarker } from '@/features/mapView/scene';
import { SceneView } from '@/features/mapView/SceneView';
import { pinMarkers } from '@/features/search/pin';
import { useClosedZones } from '@/hooks/useClosedZones';
import type { RoutePlan } from '@/hooks/useRoutePlan';
import { useStrings } from '@/i18n';
import { placeOf } from './question';
import { arrivalMs, departureMs } from './rejudge';
import { routeLines, routeMarkers, spanCamera, tripCamera } from './routeScene';
import { strings } from './strings';
import type { RouteChoice } from './useRouteChoice';

interface RouteMapProps {
  plan: RoutePlan;
  choice: RouteChoice;
  insets: Insets;
  pin: LatLng | null;
  onLongPress: (at: LatLng) => void;
}

/** From departure to arrival, or on to a close call's deadline, so that the zone to beat is tinted too. */
function timeThatMatters(route: Route | undefined): [fromMs: number, toMs: number] {
  if (!route) return [0, 0];
  return [departureMs(route), Math.max(arrivalMs(route), route.closeCall ? Date.parse(route.closeCall.deadline) : 0)];
}

export function RouteMap({ plan, choice, insets, pin, onLongPress }: RouteMapProps): ReactElement {
  const t = useStrings(strings);
  const { draft, reply } = plan;
  const { here } = plan.circumstances;
  const { route, items, spot } = choice;
  const { zones, lines: avenues } = useClosedZones(route?.schedule.closures, ...timeThatMatters(route));
  const lines = useMemo(
    () => (reply && route ? [...avenues, ...routeLines(reply.routes, route, items)] : []),
    [avenues, reply, route, items],
  );
  const ends = useMemo(
    () =>
      (['start', 'end'] as const).flatMap((field): SceneMarker[] => {
        const place = placeOf(draft[field], here);
        const kind = field === 'end' && draft.bySubwayTo ? 'station' : field;
        return place ? [{ ...place, id: field, kind, emphasis: 'strong', label: t.fields[field] }] : [];
      }),
    [draft, here, t],
  );
  const markers = useMemo(
    () => [...(route ? routeMarkers(route, items, spot?.id) : []), ...ends, ...pinMarkers(pin)],
    [route, items, spot, ends, pin],
  );

  const camera = useMemo(
    () => (route && spot ? spanCamera(route, spot.spans, spot.id) : tripCamera(reply?.routes ?? [], ends)),
    [route, spot, reply, ends],
  );
  return (
    <SceneView
      scene={{ lines, zones, markers, camera, insets, car: null }}
      onLinePress={choice.choose}
      onMarkerPress={choice.showSpot}
      onLongPress={onLongPress}
    />
  );
}
