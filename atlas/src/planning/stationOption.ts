import type { RouteQuestion } from '@bjnav/core/api';
import { distanceM } from '@bjnav/core/geo';
import type { SubwayStation } from '../pack';
import { RouteError, type Router } from '../routing';
import { type Candidate, isBreach } from './candidate';
import { closeSearchJudge } from './closeSearchJudge';
import { Journey } from './journey';
import type { MappedZones } from './mappedZones';
import type { Occasion } from './occasion';

// Speeds as the crow flies, in m/s. The map has no timetables.
const DRIVING = 30 / 3.6;
const RIDING = 24 / 3.6;
/** What a driver loses looking for somewhere to leave the car. */
const NO_PARKING_S = 300;
const MOST_TRIED = 6;
const MOST_COMPARED = 3;

export interface StationDrive {
  station: SubwayStation;
  journey: Journey;
  drive: Candidate;
}

type StationFinder = (
  zones: MappedZones,
  question: RouteQuestion,
  occasion: Occasion,
  best: Candidate,
) => StationDrive | null;

/** The zones in which the route ends by breaking a ban. None when the car cannot even set off lawfully. */
function zonesClosingTheEnd({ met, course, timeline }: Candidate): string[] {
  const breaches = met.filter(isBreach);
  if (breaches.some(({ enterMs }) => enterMs === timeline.departMs)) return [];
  return breaches
    .filter(({ stretch }) => stretch.toM >= Math.round(course.lengthM))
    .map(({ stretch }) => stretch.zoneId);
}

/** When a ban closes the destination and not the start, finds the lawful drive to a station that best suits the trip. */
export function createStationFinder(router: Router): StationFinder {
  const stations = router.map.stations.map((station) => ({ station, facts: router.snapper.groundFactsAt(station) }));

  return (zones, question, occasion, best) => {
    const zoneIds = zonesClosingTheEnd(best);
    if (zoneIds.length === 0) return null;

    function driveTo(station: SubwayStation): StationDrive | null {
      try {
        const journey = new Journey(router, zones, router.snapEnds(question.from, station, question));
        if (journey.ends.end.beyondMapM > 0) return null;
        const drive = closeSearchJudge(journey, occasion).best;
        return drive.met.some(({ closure }) => closure.kind === 'ban') ? null : { station, journey, drive };
      } catch (error) {
        if (error instanceof RouteError) return null;
        throw error;
      }
    }

    const closing = zones.tests.filter(({ zoneId }) => zoneIds.includes(zoneId));
    const onwardS = (station: SubwayStation): number =>
      distanceM(station, question.to) / RIDING + (station.parkingMapped ? 0 : NO_PARKING_S);
    const likeliest = stations
      .filter(({ facts }) => closing.every(({ holds }) => holds(facts) === 'no'))
      .map(({ station }) => ({ station, guessS: distanceM(question.from, station) / DRIVING + onwardS(station) }))
      .sort((a, b) => a.guessS - b.guessS);

    const lawful: StationDrive[] = [];
    for (const { station } of likeliest.slice(0, MOST_TRIED)) {
      const found = driveTo(station);
      if (found && lawful.push(found) === MOST_COMPARED) break;
    }
    const wholeTripS = ({ station, drive }: StationDrive): number => drive.durationS + onwardS(station);
    return lawful.sort((a, b) => wholeTripS(a) - wholeTripS(b))[0] ?? null;
  };
}
