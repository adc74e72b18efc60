import type { LatLng } from '@bjnav/core/geo';
import Flatbush from 'flatbush';
import { eastM, northM } from '../routing/plane';

/** Points are known by their numbers in the list that the tree was packed from. */
export interface PointTree {
  nearest(at: LatLng, reachM: number, accepts?: (point: number) => boolean): number | undefined;
  /** The points in the square that reaches this far each way. */
  around(at: LatLng, reachM: number): number[];
}

export function packPointTree(points: readonly LatLng[]): Uint8Array {
  if (points.length === 0) return new Uint8Array();
  const tree = new Flatbush(points.length, 8, Float32Array);
  for (const { lat, lng } of points) tree.add(eastM(lng), northM(lat));
  tree.finish();
  return new Uint8Array(tree.data);
}

export function openPointTree(bytes: Uint8Array): PointTree {
  const tree = bytes.length > 0 ? Flatbush.from(bytes.buffer, bytes.byteOffset) : null;
  return {
    nearest: ({ lat, lng }, reachM, accepts) => tree?.neighbors(eastM(lng), northM(lat), 1, reachM, accepts)[0],
    around({ lat, lng }, reachM) {
      const [x, y] = [eastM(lng), northM(lat)];
      return tree?.search(x - reachM, y - reachM, x + reachM, y + reachM) ?? [];
    },
  };
}
