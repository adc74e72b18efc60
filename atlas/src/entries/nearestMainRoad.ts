import { type LatLng, measureLine, positionAt } from '@bjnav/core/geo';
import type { MapPack } from '../pack/mapPack';
import { edgeShape } from '../pack/roads';
import { RoadFinder } from '../routing/roadFinder';
import { isMainRoad } from './mainRoads';

/** The nearest place on a main road, or null when none is within `radiusM`. */
export function nearestMainRoad({ roads, routing }: MapPack, at: LatLng, radiusM: number): LatLng | null {
  const [nearest] = new RoadFinder(roads, routing.roadTree)
    .spotsWithin(at, radiusM, (segment) => isMainRoad(roads, 2 * segment))
    .sort((a, b) => a.gapM - b.gapM);
  return nearest ? positionAt(measureLine(edgeShape(roads, nearest.edge)), nearest.alongM) : null;
}
