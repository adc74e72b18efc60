import type { RouteQuestion, RouteReply } from '@bjnav/core/api';
import type { Rulebook } from '@bjnav/core/rules';
import { beijingIso } from '@bjnav/core/time';
import type { MapPack } from '../pack';
import { Router } from '../routing';
import { assembleRoute, type RouteSetting } from './assembleRoute';
import { chooseRoutes } from './chooseRoutes';
import { findClearFrom } from './clearFrom';
import { closeSearchJudge } from './closeSearchJudge';
import { Journey } from './journey';
import { type MappedZones, mapZones } from './mappedZones';
import { type Occasion, occasionFor } from './occasion';
import { advisePermit } from './permitAdvice';
import type { PointIndex } from './pointsAlong';
import { createStationFinder, type StationDrive } from './stationOption';

export interface PlanQuestion extends RouteQuestion {
  departMs: number;
  startLabel: string;
  endLabel: string;
  vehicleId: string | null;
}

/** What an operator can replace while the server runs. */
export interface PlanData {
  rulebook: Rulebook;
  points: PointIndex;
}

export interface Planner {
  /** Throws `RouteError`. */
  plan(question: PlanQuestion, data: PlanData): RouteReply;
}

const SUBWAY_STATION = { zh: '地铁站', en: 'Subway station' };

function stationOption(
  { station, journey, drive }: StationDrive,
  occasion: Occasion,
  setting: RouteSetting,
): RouteReply['stationOption'] {
  const { id, lat, lng, parkingMapped } = station;
  const name = (setting.lang === 'en' && station.nameEn) || station.name;
  return {
    station: { id, name, address: SUBWAY_STATION[setting.lang], lat, lng },
    parkingMapped,
    route: assembleRoute(journey, drive, occasion, { ...setting, end: { lat, lng, label: name } }),
  };
}

export function createPlanner(pack: MapPack): Planner {
  const router = new Router(pack);
  const findStationDrive = createStationFinder(router);
  const zonesByRulebook = new WeakMap<Rulebook, MappedZones>();

  function plan(question: PlanQuestion, { rulebook, points }: PlanData): RouteReply {
    const { from, to, vehicleId, lang } = question;
    const zones = zonesByRulebook.get(rulebook) ?? mapZones(pack, rulebook);
    zonesByRulebook.set(rulebook, zones);
    const journey = new Journey(router, zones, router.snapEnds(from, to, question));
    // `departAt` is told in whole seconds, and a client that judges the route again must get the same answer.
    const occasion = occasionFor(rulebook, question.vehicle, Math.floor(question.departMs / 1000) * 1000);

    const { best: firstFound, obstacles } = closeSearchJudge(journey, occasion);
    const chosen = chooseRoutes(journey, occasion, firstFound);
    const [best] = chosen;
    const clearFromMs = findClearFrom(journey, occasion, { best, obstacles });
    const stationDrive = findStationDrive(zones, question, occasion, best);

    const start = { lat: from.lat, lng: from.lng, label: question.startLabel };
    const end = { lat: to.lat, lng: to.lng, label: question.endLabel };
    const setting = { start, end, vehicleId, lang, points };
    return {
      routes: chosen.map((candidate) => assembleRoute(journey, candidate, occasion, setting)),
      clearFrom: clearFromMs === null ? null : beijingIso(clearFromMs),
      stationOption: stationDrive && stationOption(stationDrive, occasion, setting),
      permitAdvice: advisePermit(journey, occasion, best),
    };
  }

  return { plan };
}
