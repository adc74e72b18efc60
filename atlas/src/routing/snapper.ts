import { isWithin, type LatLng } from '@bjnav/core/geo';
import { type Fact, factBits } from '@bjnav/core/rules';
import { hasFlag, type MapPack, RoadFlag } from '../pack';
import { LineIndex } from '../zones/lineIndex';
import { RoadFinder, type Spot } from './roadFinder';
import { isOnRoad, type Motion, snapCost, type Whereabouts } from './snapCosts';

const MAP_REACH_M = 30_000;
/** A park or a campus may be this far from a road and still be on the map. */
const WIDEST_BLOCK_M = 1000;
const MAP_MARGIN_M = 200;

/** Spots that cost the same to within this much are one place: a junction, or both ways along a road. */
const TIE_M = 0.5;
/** A place may have another door on a street this much further away. */
const OTHER_STREET_M = 80;
const MOST_FALLBACKS = 8;
const FIRST_LOOK_M = 25;

/** Where an end meets the roads. */
export interface Snap {
  spots: Spot[];
  /** Other streets beside a place, for when a zone closes the nearest or cuts it off. */
  fallbacks: Spot[];
  /** For a place beside the roads: the facts of its own ground, by which it is judged too. */
  groundFacts: number | null;
  beyondMapM: number;
}

export class Snapper {
  private readonly finder: RoadFinder;
  private readonly areas: { bit: number; outline: LineIndex }[];

  constructor(private readonly pack: Pick<MapPack, 'info' | 'roads' | 'routing'>) {
    this.finder = new RoadFinder(pack.roads, pack.routing.roadTree);
    this.areas = pack.info.shapes
      .filter(({ kind }) => kind === 'area')
      .map(({ fact, parts }) => ({ bit: factBits([fact as Fact]), outline: new LineIndex(parts) }));
  }

  /** The fact bits of the rings and districts that enclose a position. */
  groundFactsAt({ lat, lng }: LatLng): number {
    return this.areas.reduce((bits, { bit, outline }) => (outline.encloses([lat, lng]) ? bits | bit : bits), 0);
  }

  /** Null when no road is within reach. With `tie`, only roads that have that tie to the main network count. */
  snap(at: LatLng, { heading, speed, startOn }: Motion = {}, tie = 0): Snap | null {
    const { roads, routing, info } = this.pack;
    const isTied = (edge: number): boolean => (routing.ties[routing.graph.firstState[edge]] & tie) === tie;
    const nearestRoadM = this.finder.gapM(at, MAP_REACH_M, (segment) => isTied(2 * segment));
    if (nearestRoadM > MAP_REACH_M) return null;

    const within = this.groundFactsAt(at);
    const outside = this.areas.reduce((bits, { bit }) => bits | bit, 0) & ~within;
    const beyondMap = nearestRoadM > (isWithin(info.bounds, at) ? WIDEST_BLOCK_M : MAP_MARGIN_M);
    const end: Whereabouts = { heading, speed, startOn, nearestRoadM, beyondMap, within, outside };

    const ranked = this.rankSpots(at, end, isTied);
    const [best] = ranked;
    const onRoad = isOnRoad(end, best.spot);
    const spots = ranked.map(({ spot }) => spot);
    const tied = ranked.filter(({ cost }) => cost <= best.cost + TIE_M).length;
    const otherStreets = spots.slice(tied).filter(({ edge }) => !hasFlag(roads, edge, RoadFlag.endsOnly));
    return {
      spots: spots.slice(0, tied),
      fallbacks: otherStreets.slice(0, MOST_FALLBACKS),
      groundFacts: onRoad ? null : end.within,
      beyondMapM: beyondMap ? Math.round(best.spot.gapM) : 0,
    };
  }

  /** The best spot and those near enough to it in cost to matter. It looks further only while a better may be there. */
  private rankSpots(at: LatLng, end: Whereabouts, usable: (edge: number) => boolean): { spot: Spot; cost: number }[] {
    for (let extraM = FIRST_LOOK_M; ;) {
      const ranked = this.finder
        .spotsWithin(at, end.nearestRoadM + extraM)
        .filter(({ edge }) => usable(edge))
        .map((spot) => ({ spot, cost: snapCost(this.pack, end, spot) }))
        .sort((a, b) => a.cost - b.cost);
      const mostCost = ranked[0].cost + (isOnRoad(end, ranked[0].spot) ? TIE_M : OTHER_STREET_M);
      if (mostCost - end.nearestRoadM <= extraM) return ranked.filter(({ cost }) => cost <= mostCost);
      extraM = Math.min(mostCost - end.nearestRoadM, 8 * extraM);
    }
  }
}
