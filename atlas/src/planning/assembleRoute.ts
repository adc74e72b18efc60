import { createHash } from 'node:crypto';
import type { Route, RouteEnd } from '@bjnav/core/api';
import { interpolate, measureLine } from '@bjnav/core/geo';
import { encounters, findCloseCall, type Language, type Schedule, type ZoneStretch } from '@bjnav/core/rules';
import { beijingIso, HOUR_MS } from '@bjnav/core/time';
import { describePath } from '../directions';
import type { Candidate } from './candidate';
import { parallelsOf, polylineOf, tunnelsOf } from './courseLine';
import type { Course, Journey } from './journey';
import { liesIn } from './mappedZones';
import { type Occasion, scheduleBetween } from './occasion';
import { type PointIndex, pointsAlong } from './pointsAlong';

/** Guidance judges the trip again as it runs late or is resumed, with no network. */
const SCHEDULE_AFTER_ARRIVAL_MS = 12 * HOUR_MS;

/** What a route tells that the search does not decide. */
export interface RouteSetting {
  start: RouteEnd;
  end: RouteEnd;
  vehicleId: string | null;
  lang: Language;
  points: PointIndex;
}

function withLastExits(
  { router, zones }: Journey,
  { path, alongM, stretches }: Course,
  schedule: Schedule,
): ZoneStretch[] {
  return stretches.map((stretch) => {
    const barrier = zones.barriers.find((candidate) => liesIn(stretch, candidate));
    if (!barrier || !schedule.closures.some(({ kind, zoneId }) => kind === 'ban' && zoneId === stretch.zoneId))
      return stretch;
    const entering = alongM.findIndex((metres) => Math.round(metres) >= stretch.fromM);
    const exit = router.lastExit(path, Math.min(entering, path.edges.length - 1), barrier.region);
    return exit === undefined ? stretch : { ...stretch, lastExitM: Math.round(alongM[exit]) };
  });
}

function restsOnSimulatedPermit(
  { course, timeline }: Candidate,
  { rulebook, vehicle }: Occasion,
  schedule: Schedule,
): boolean {
  if (!vehicle?.permits.some(({ simulated }) => simulated)) return false;
  const countMet = (judgedBy: Schedule): number =>
    encounters({ stretches: course.stretches, schedule: judgedBy, timeline }).length;
  const permits = vehicle.permits.filter(({ simulated }) => !simulated);
  return (
    countMet(scheduleBetween(rulebook, { ...vehicle, permits }, schedule.fromMs, schedule.toMs)) > countMet(schedule)
  );
}

export function assembleRoute(
  journey: Journey,
  candidate: Candidate,
  occasion: Occasion,
  setting: RouteSetting,
): Route {
  const { map } = journey.router;
  const { course, timeline, durationS, judgement } = candidate;
  const { rulebook, vehicle, departMs } = occasion;
  const { start, end, vehicleId, lang } = setting;

  const polyline = polylineOf(map.roads, course.path);
  const line = measureLine(polyline);
  const schedule = scheduleBetween(
    rulebook,
    vehicle,
    departMs,
    departMs + 1000 * durationS + SCHEDULE_AFTER_ARRIVAL_MS,
  );
  const stretches = withLastExits(journey, course, schedule);
  const points = pointsAlong(line, candidate, setting.points, occasion);
  const broken = [...new Set(judgement.violations.map(({ ruleId }) => ruleId))];
  const pointIds = points.filter(({ point }) => !broken.includes(point.ruleId ?? '')).map(({ point }) => point.id);
  const hash = createHash('sha256')
    .update(JSON.stringify([map.info.id, departMs, start, end, vehicle]))
    .update(new Int32Array(course.path.edges));

  return {
    id: hash.digest('hex').slice(0, 16),
    start,
    end,
    vehicleId,
    polyline,
    distanceM: Math.round(course.lengthM),
    durationS,
    restrictionIds: [...broken, ...pointIds],
    closeCall: judgement.verdict === 'restricted' ? null : findCloseCall({ stretches, schedule, timeline }),
    simulation: map.info.sample ? 'map' : restsOnSimulatedPermit(candidate, occasion, schedule) ? 'permit' : null,
    beyondMap: { startM: journey.ends.start.beyondMapM, endM: journey.ends.end.beyondMapM },
    departAt: beijingIso(departMs),
    timesS: polyline.map((_, i) => Math.round(interpolate(timeline.alongM, timeline.timesS, line.alongM[i]))),
    stretches,
    schedule,
    tunnels: tunnelsOf(map.roads, course),
    parallels: parallelsOf(map, course),
    points,
    map: { id: map.info.id, date: map.info.date, sample: map.info.sample },
    ...judgement,
    ...describePath(map.roads, course.path, { lang, destination: end }),
  };
}
