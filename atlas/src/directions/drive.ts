import { type RoadGraph, type RoadPath, segmentOf } from '../pack';

/** A path with its graph. Edge `i` is driven from `alongM[i]` to `alongM[i + 1]` of the trip. */
export interface Drive extends RoadPath {
  roads: RoadGraph;
  alongM: number[];
}

export type Side = 'left' | 'right';

/** One thing that the driver must do, on the way from edge `first - 1` of the drive to edge `last`. */
export interface Step {
  kind: 'turn' | 'fork' | 'roundabout' | 'roundabout-exit';
  first: number;
  last: number;
  /** Which to take of several roads that lead much the same way. */
  branch?: Side | 'middle';
  exitNumber?: number;
}

export function measureDrive(roads: RoadGraph, { edges, startM, endM }: RoadPath): Drive {
  const alongM = [0];
  let drivenM = -startM;
  for (let i = 0; i < edges.length; i++) {
    drivenM += i < edges.length - 1 ? roads.lengthM[segmentOf(edges[i])] : endM;
    alongM.push(Math.max(0, drivenM));
  }
  return { roads, edges, startM, endM, alongM };
}
