import { headingAt, type LatLng, measureLine, project } from '@bjnav/core/geo';
import Flatbush from 'flatbush';
import { edgeShape, isDrivable, type RoadGraph, UNITS_PER_DEGREE } from '../pack/roads';
import { covering, eastM, northM } from './plane';

/** The place on a drivable edge that is nearest to some position. */
export interface Spot {
  edge: number;
  alongM: number;
  gapM: number;
  /** The direction of traffic there. */
  heading: number;
}

/** The bytes of an R-tree of the segments. */
export function buildRoadTree({ shapeStart, shapeLat, shapeLng, lengthM }: RoadGraph): Uint8Array {
  const tree = new Flatbush(lengthM.length, 16, Float32Array);
  for (let segment = 0; segment < lengthM.length; segment++) {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let i = shapeStart[segment]; i < shapeStart[segment + 1]; i++) {
      const x = eastM(shapeLng[i] / UNITS_PER_DEGREE);
      const y = northM(shapeLat[i] / UNITS_PER_DEGREE);
      west = Math.min(west, x);
      east = Math.max(east, x);
      south = Math.min(south, y);
      north = Math.max(north, y);
    }
    tree.add(west, south, east, north);
  }
  tree.finish();
  return new Uint8Array(tree.data);
}

type SegmentTest = (segment: number) => boolean;

export class RoadFinder {
  private readonly tree: Flatbush;

  constructor(
    private readonly roads: RoadGraph,
    roadTree: Uint8Array,
  ) {
    this.tree = Flatbush.from(roadTree.buffer, roadTree.byteOffset);
  }

  spotsWithin(at: LatLng, radiusM: number, wanted?: SegmentTest): Spot[] {
    return this.spotsOn(
      this.tree.neighbors(eastM(at.lng), northM(at.lat), Infinity, covering(radiusM), wanted),
      at,
      radiusM,
    );
  }

  /** The distance to the nearest road, or infinity when none is within `limitM`. */
  gapM(at: LatLng, limitM: number, wanted?: SegmentTest): number {
    const nearestOf = (spots: Spot[]): number => spots.reduce((least, { gapM }) => Math.min(least, gapM), Infinity);
    // The nearest box need not hold the nearest road, but its road limits where to look.
    const nearestBox = this.tree.neighbors(eastM(at.lng), northM(at.lat), 1, covering(limitM), wanted);
    const atMostM = Math.min(limitM, nearestOf(this.spotsOn(nearestBox, at, limitM)));
    return nearestOf(this.spotsWithin(at, atMostM, wanted));
  }

  private spotsOn(segments: number[], at: LatLng, radiusM: number): Spot[] {
    const spots: Spot[] = [];
    for (const segment of segments) {
      const edge = 2 * segment;
      const line = measureLine(edgeShape(this.roads, edge));
      const nearest = project(line, at);
      const { gapM } = nearest;
      if (gapM > radiusM) continue;
      const lengthM = this.roads.lengthM[segment];
      const alongM = Math.min(nearest.alongM, lengthM);
      const heading = headingAt(line, alongM);
      spots.push({ edge, alongM, gapM, heading });
      if (isDrivable(this.roads, edge + 1)) {
        spots.push({ edge: edge + 1, alongM: lengthM - alongM, gapM, heading: (heading + 180) % 360 });
      }
    }
    return spots;
  }
}
