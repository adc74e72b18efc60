import type { LatLng } from '@bjnav/core/geo';
import Flatbush from 'flatbush';
import { eastM, northM } from '../routing/plane';

/** Finds the number of the nearest point that is accepted, if one is within reach. */
export type PointTree = (at: LatLng, reachM: number, accepts?: (point: number) => boolean) => number | undefined;

export function packPointTree(points: readonly LatLng[]): Uint8Array {
  if (points.length === 0) return new Uint8Array();
  const tree = new Flatbush(points.length, 8, Float32Array);
  for (const { lat, lng } of points) tree.add(eastM(lng), northM(lat));
  tree.finish();
  return new Uint8Array(tree.data);
}

export function openPointTree(bytes: Uint8Array): PointTree {
  const tree = bytes.length > 0 ? Flatbush.from(bytes.buffer, bytes.byteOffset) : null;
  return (at, reachM, accepts) => tree?.neighbors(eastM(at.lng), northM(at.lat), 1, reachM, accepts)[0];
}
