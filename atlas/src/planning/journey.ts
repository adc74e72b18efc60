import type { ZoneStretch } from '@bjnav/core/rules';
import { segmentOf } from '../pack';
import {
  measurePath,
  type Path,
  RouteError,
  type Router,
  SAME_PLACE_M,
  type SnappedEnds,
  type Weights,
} from '../routing';
import type { Barrier, MappedZones } from './mappedZones';
import { runsOf, wholeMetres } from './runs';

/** How a search treats each barrier: `CLOSED`, or with time inside counted so many times over. */
export type Stance = ReadonlyMap<Barrier, number>;

/** A path and the zones along it, which are the same at any hour and for any vehicle. */
export interface Course {
  path: Path;
  /** Where each edge begins, and then the whole length. */
  alongM: number[];
  lengthM: number;
  stretches: ZoneStretch[];
}

/** The ways between two ends. It remembers its searches, so that trying another hour or permit is cheap. */
export class Journey {
  private readonly searched = new Map<string, Course | null>();

  constructor(
    readonly router: Router,
    readonly zones: MappedZones,
    readonly ends: SnappedEnds,
  ) {}

  best(stance: Stance): Course | null {
    const key = this.zones.barriers.map((barrier) => stance.get(barrier) ?? 1).join();
    let course = this.searched.get(key);
    if (course === undefined) {
      const path = this.router.best(this.ends, this.weightsFor(stance));
      course = path && this.courseOf(path);
      this.searched.set(key, course);
    }
    if (!course || course.lengthM >= SAME_PLACE_M) return course;
    // Two towns beyond the map may share their nearest way in.
    throw new RouteError(this.ends.start.beyondMapM + this.ends.end.beyondMapM > 0 ? 'no_route' : 'same_start_and_end');
  }

  offerAlternatives(stance: Stance, accept: (course: Course) => boolean): void {
    this.router.offerAlternatives(this.ends, this.weightsFor(stance), (path) => accept(this.courseOf(path)));
  }

  /** Whether the trip has to start or end within the barrier. */
  hasEndIn({ region }: Barrier): boolean {
    const isInside = (state: number): boolean => region[this.router.map.routing.factSet[state]] === 1;
    const { origins, goals } = this.ends;
    return origins.every(({ states }) => isInside(states[0])) || goals.every(({ state }) => isInside(state));
  }

  private weightsFor(stance: Stance): Weights {
    const weights = this.router.evenWeights();
    for (const [{ region }, weight] of stance) {
      for (let set = 0; set < region.length; set++) if (region[set]) weights[set] = Math.max(weights[set], weight);
    }
    return weights;
  }

  private courseOf(path: Path): Course {
    const { roads } = this.router.map;
    const alongM = measurePath(roads, path);
    const lengthM = alongM[path.edges.length];
    const pieces = runsOf(alongM, (i) => roads.facts[segmentOf(path.edges[i])]);
    // A place in a zone is in it even if its nearest street is not.
    const { start, end } = this.ends;
    if (start.groundFacts !== null) pieces.unshift({ value: start.groundFacts, fromM: 0, toM: 0 });
    if (end.groundFacts !== null) pieces.push({ value: end.groundFacts, fromM: lengthM, toM: lengthM });

    const boundsM = [0, ...pieces.map(({ toM }) => toM)];
    const stretches = this.zones.tests.flatMap(({ zoneId, holds }) =>
      runsOf(boundsM, (i) => holds(pieces[i].value))
        .filter(({ value }) => value !== 'no')
        .map((run): ZoneStretch => ({ zoneId, certain: run.value === 'yes', ...wholeMetres(run) })),
    );
    return { path, alongM, lengthM, stretches: stretches.sort((a, b) => a.fromM - b.fromM) };
  }
}
