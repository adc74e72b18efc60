import type { ParallelStretch } from '@bjnav/core/api';
import { measureLine, sliceLine, type Vertex } from '@bjnav/core/geo';
import type { Span } from '@bjnav/core/rules';
import { edgeShape, hasFlag, type MapPack, RoadFlag, type RoadGraph, type RoadPath, UNITS_PER_DEGREE } from '../pack';
import type { Course } from './journey';
import { runsOf, wholeMetres } from './runs';

const SHORTEST_PARALLEL_M = 100;

const onGrid = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;

export function polylineOf(roads: RoadGraph, { edges, startM, endM }: RoadPath): Vertex[] {
  const polyline: Vertex[] = [];
  let last: Vertex = [NaN, NaN];
  edges.forEach((edge, i) => {
    let shape = edgeShape(roads, edge);
    if (i === 0 || i === edges.length - 1) {
      const driven = sliceLine(measureLine(shape), i === 0 ? startM : 0, i === edges.length - 1 ? endM : Infinity);
      shape = driven.map(([lat, lng]) => [onGrid(lat), onGrid(lng)]);
    }
    for (const vertex of shape) if (vertex[0] !== last[0] || vertex[1] !== last[1]) polyline.push((last = vertex));
  });
  return polyline;
}

export const tunnelsOf = (roads: RoadGraph, { path, alongM }: Course): Span[] =>
  runsOf(alongM, (i) => hasFlag(roads, path.edges[i], RoadFlag.tunnel))
    .filter(({ value }) => value)
    .map(wholeMetres);

export function parallelsOf({ routing }: MapPack, { path, alongM }: Course): ParallelStretch[] {
  const pieces = runsOf(alongM, (i) => routing.parallelOffsetM[path.edges[i]]);
  return runsOf([0, ...pieces.map(({ toM }) => toM)], (i) => Math.sign(pieces[i].value))
    .filter(({ value, fromM, toM }) => value !== 0 && toM - fromM >= SHORTEST_PARALLEL_M)
    .map((run) => {
      const within = pieces.filter(({ fromM, toM }) => fromM >= run.fromM && toM <= run.toM);
      const area = within.reduce((sum, { value, fromM, toM }) => sum + value * (toM - fromM), 0);
      const otherOffsetM = Math.round(area / (run.toM - run.fromM));
      return { on: run.value > 0 ? 'main' : 'service', otherOffsetM, ...wholeMetres(run) };
    });
}
