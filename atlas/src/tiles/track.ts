import { interpolate } from '@bjnav/core/geo';

export type Spot = [x: number, y: number];

/** A projected line that can be read at any distance along it. */
export interface Track {
  length: number;
  at(distance: number): Spot;
}

export function trackOf(points: number[]): Track {
  const xs = points.filter((_, i) => i % 2 === 0);
  const ys = points.filter((_, i) => i % 2 === 1);
  const along = [0];
  for (let i = 1; i < xs.length; i++) along.push(along[i - 1] + Math.hypot(xs[i] - xs[i - 1], ys[i] - ys[i - 1]));
  return {
    length: along[along.length - 1],
    at: (distance) => [interpolate(along, xs, distance), interpolate(along, ys, distance)],
  };
}
