import { MAX_PLACE_RESULTS } from '@bjnav/core/api';
import { type LatLng, metresBetween } from '@bjnav/core/geo';
import { UNITS_PER_DEGREE } from '../pack';
import type { PlaceIndex } from './placeIndex';

/** Where the searcher's interest lies. A place there gains `points`, and one `halfM` away gains half as many. */
export interface Focus {
  at: LatLng;
  points: number;
  halfM: number;
  /** Places farther away are left out. */
  reachM: number;
}

export interface Candidate {
  place: number;
  score: number;
}

/** The best places offered so far, best first. A score is the sum of the match's fit, prominence and nearness. */
export class Shortlist {
  readonly candidates: Candidate[] = [];
  private floor = -Infinity;

  constructor(
    private readonly index: PlaceIndex,
    readonly focus: Focus,
    private readonly size = MAX_PLACE_RESULTS,
  ) {}

  /** Once false, it is false for every later place too. */
  couldTake(place: number, fit: number): boolean {
    return fit + this.index.prominence[place] + this.focus.points > this.floor;
  }

  /** From now on, takes only places that score within `points` of the best so far. */
  narrowTo(points: number): void {
    this.floor = Math.max(this.floor, (this.candidates[0]?.score ?? -Infinity) - points);
  }

  offer(place: number, fit: number): void {
    if (!this.couldTake(place, fit)) return;
    const { index, candidates } = this;
    const { at, points, halfM, reachM } = this.focus;
    const awayM = metresBetween(
      at.lat,
      at.lng,
      index.lat[place] / UNITS_PER_DEGREE,
      index.lng[place] / UNITS_PER_DEGREE,
    );
    const score = fit + index.prominence[place] + (points * halfM) / (halfM + awayM);
    if (score <= this.floor || awayM > reachM) return;

    const listed = candidates.find((candidate) => candidate.place === place);
    if (listed) listed.score = Math.max(listed.score, score);
    else candidates.push({ place, score });
    candidates.sort((a, b) => b.score - a.score).splice(this.size);
    if (candidates.length === this.size) this.floor = Math.max(this.floor, candidates[this.size - 1].score);
  }
}
