import { isSubwayStation, isTerminus } from '../import/stationTags';
import { tagTable } from '../import/tagTable';
import type { Tags } from '../pack';
import type { LabelKind } from './labels/labelStyles';
import type { ShapeKind } from './shapeStyles';

type Row<Kind> = [tag: string, kind: Kind, minZoom: number, maxZoom?: number];

export interface Match<Kind> {
  kind: Kind;
  minZoom: number;
  maxZoom?: number;
}

const matcher = <Kind>(rows: Row<Kind>[]): ((tags: Tags) => Match<Kind> | undefined) =>
  tagTable(rows.map(([tag, kind, minZoom, maxZoom]) => [tag, { kind, minZoom, maxZoom }]));

export const areaKind = matcher<ShapeKind>([
  ['natural=water', 'water', 7],
  ['landuse=reservoir|basin', 'water', 7],
  ['waterway=riverbank', 'water', 7],
  ['leisure=park|garden|golf_course', 'park', 9],
  ['tourism=zoo|theme_park', 'park', 10],
  ['landuse=forest', 'wood', 7],
  ['natural=wood', 'wood', 7],
  ['aeroway=aerodrome', 'grounds', 9],
  ['amenity=university|college|hospital', 'grounds', 13],
]);

export const lineKind = matcher<ShapeKind>([
  ['waterway=river', 'river', 8],
  ['waterway=canal', 'river', 11],
  ['waterway=stream', 'stream', 13],
  ['aeroway=runway', 'runway', 10],
  ['railway=rail', 'rail', 12],
  ['railway=light_rail|tram', 'rail', 14],
]);

export const boundaryKind = matcher<ShapeKind>([
  ['admin_level=4', 'municipality', 7],
  ['admin_level=6', 'district', 9, 12],
]);

const plainLabelKind = matcher<LabelKind>([
  ['place=city|district|county|borough', 'district', 9, 12],
  ['place=town', 'town', 12, 15],
  ['place=suburb|quarter', 'town', 13, 15],
  ['place=village', 'village', 14],
  ['place=hamlet|neighbourhood', 'village', 15],
  ['aeroway=aerodrome', 'airport', 12],
  ['aeroway=terminal', 'airport', 13],
  ['railway=station', 'railStation', 14],
  ['waterway=river|canal', 'river', 14],
  ['natural=water', 'lake', 16],
  ['leisure=park', 'park', 16],
  ['tourism=zoo|theme_park', 'park', 14],
  ['amenity=hospital', 'hospital', 15],
  ['healthcare=hospital', 'hospital', 15],
  ['amenity=university|theatre', 'landmark', 15],
  ['leisure=stadium', 'landmark', 15],
  ['shop=mall', 'landmark', 15],
  ['place=square', 'landmark', 15],
  ['tourism=museum', 'landmark', 15],
  ['tourism=attraction', 'landmark', 16],
  ['landuse=commercial|retail', 'address', 15],
  ['landuse=residential', 'address', 16],
  ['amenity=fuel|school', 'address', 16],
  ['tourism=hotel', 'address', 17],
  ['office=government|diplomatic', 'address', 17],
  ['amenity=college|library|parking|charging_station|police|place_of_worship', 'address', 17],
  ['shop=supermarket', 'address', 17],
]);

/** Zoning labels, and things planned, closed or covered over. */
const NOT_THERE = /用地$|规划中|^规划|预留|在建|停用|废弃|已盖板|暗[渠沟]/;

export const isUnseen = ({ name = '', tunnel = 'no' }: Tags): boolean => tunnel !== 'no' || NOT_THERE.test(name);

/** OSM's tags do not tell the capital from a district, nor an airport from an airfield. Their names do. */
export function labelKind(tags: Tags): Match<LabelKind> | undefined {
  if (!tags.name || isUnseen(tags)) return undefined;
  const match = plainLabelKind(tags);
  if (match?.kind === 'landmark' && (tags.wikidata || tags.wikipedia)) return { ...match, minZoom: match.minZoom - 2 };
  if (match?.kind === 'landmark' && tags['name:en']) return { ...match, minZoom: match.minZoom - 1 };
  if (match?.kind === 'district' && /^北京市?$/.test(tags.name)) return { kind: 'city', minZoom: 7, maxZoom: 10 };
  if (match?.kind === 'airport' && tags.name.endsWith('国际机场')) return { kind: 'airport', minZoom: 10 };
  if (isSubwayStation(tags)) return { kind: 'subway', minZoom: 14 };
  if (isTerminus(tags)) return { kind: 'railStation', minZoom: 12 };
  return match;
}
