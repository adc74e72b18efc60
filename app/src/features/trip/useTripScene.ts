import { measureLine, sliceLine } from '@bjnav/core/geo';
import { MINUTE_MS } from '@bjnav/core/time';
import { useMemo } from 'react';
import type { MapScene, SceneLine } from '@/features/mapView/scene';
import { useClosedZones } from '@/hooks/useClosedZones';
import { useLanguage } from '@/i18n';
import { type Framing, restrictedLines, roadSign, tripCamera, tripMarkers } from './tripScene';
import type { ActiveTrip } from './tripSlice';

const SETTLE_EVERY_M = 100;

/** The long lines are cut again only now and then. In between, a short grey one grows over the blue. */
export function useTripScene({ route, view }: ActiveTrip, framing: Framing): Omit<MapScene, 'insets'> {
  const lang = useLanguage();
  const { car, signal, restrictions, toStartM, next, phase } = view;
  const minuteMs = Math.floor(view.atMs / MINUTE_MS) * MINUTE_MS;
  const closed = useClosedZones(route.schedule.closures, minuteMs, minuteMs);
  // The marker takes a second to glide to each fix, and the grey must not run ahead of it.
  const drivenM = Math.max(0, view.traveledM - (car?.speed ?? 0));
  const settledM = Math.floor(drivenM / SETTLE_EVERY_M) * SETTLE_EVERY_M;

  const line = useMemo(() => measureLine(route.polyline), [route]);
  const markers = useMemo(() => tripMarkers(route, lang), [route, lang]);
  const restricted = useMemo(() => restrictedLines(line, restrictions, settledM), [line, restrictions, settledM]);
  const halves = useMemo(
    (): SceneLine[] => [
      { id: 'driven', role: 'driven', vertices: sliceLine(line, 0, settledM) },
      { id: 'ahead', role: 'chosen', vertices: sliceLine(line, settledM, line.lengthM) },
    ],
    [line, settledM],
  );
  const justDriven: SceneLine = { id: 'just-driven', role: 'driven', vertices: sliceLine(line, settledM, drivenM) };
  const toStart: SceneLine[] =
    car && toStartM !== null
      ? [{ id: 'to-start', role: 'other', vertices: [[car.lat, car.lng], route.polyline[0]] }]
      : [];
  // They are drawn as a restricted stretch is, and would pass for the route.
  const closedAvenues = restricted.length > 0 ? [] : closed.lines;
  const turnM = phase === 'following' && next.type !== 'arrive' ? next.distanceFromStartM : null;
  const turn = useMemo(() => (turnM === null ? undefined : { line, atM: turnM }), [line, turnM]);
  const camera = tripCamera(route, line, view, framing);

  return {
    lines: [...closedAvenues, ...toStart, ...halves, ...restricted, justDriven],
    zones: closed.zones,
    markers,
    car: car && { lat: car.lat, lng: car.lng, heading: car.heading, estimated: signal !== 'good' },
    turn,
    sign: turn && camera.mode === 'follow' ? roadSign(line, next) : undefined,
    camera,
  };
}
