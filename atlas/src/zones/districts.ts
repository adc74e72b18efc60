import type { Vertex } from '@bjnav/core/geo';
import type { AREAS } from '@bjnav/core/rules';
import { cleanNames } from '../import/names';
import type { MapFeature, Tags } from '../pack';

export type Area = (typeof AREAS)[number];

export const AREA_NAMES: Record<Area, string> = {
  municipality: '北京市',
  tongzhou: '通州区',
  daxing: '大兴区',
  shunyi: '顺义区',
  changping: '昌平区',
  huairou: '怀柔区',
  yanqing: '延庆区',
};

export const isBoundaryFeature = (tags: Tags): boolean =>
  tags.boundary === 'administrative' && Object.values(AREA_NAMES).includes(cleanNames(tags).name);

/** The area's closed outlines, or null when the extract does not hold its whole boundary. */
export function findBoundary(
  boundaries: readonly MapFeature[],
  area: Area,
): { outer: Vertex[][]; inner: Vertex[][] } | null {
  // A closed way that bears the name is an exclave, so only the relation counts.
  const found = boundaries.find(({ id, tags }) => id.startsWith('r') && cleanNames(tags).name === AREA_NAMES[area]);
  return found?.geometry.kind === 'area' ? found.geometry : null;
}
