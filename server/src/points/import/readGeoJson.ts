import { z } from 'zod';
import { locating } from '../../inputError';
import { checkDistinct, columnFinder } from '../../tables/columns';
import { checked, readJson } from '../../tables/readJson';
import { POINT_COLUMNS, type PointRecord } from './columns';

const NOT_GEOJSON = 'The file is JSON, but not a GeoJSON FeatureCollection.';

const collectionSchema = z.object(
  { type: z.literal('FeatureCollection', NOT_GEOJSON), features: z.array(z.unknown()) },
  NOT_GEOJSON,
);

const cellSchema = z
  .union([z.string(), z.number(), z.array(z.string())], 'Use text or a number')
  .nullish()
  .transform((value) => String(value ?? '').trim());

const featureSchema = z.object({
  id: cellSchema,
  geometry: z.object({
    type: z.literal('Point', 'Only a Point can be imported'),
    coordinates: z.array(z.unknown()).min(2).max(4).pipe(z.array(cellSchema)),
  }),
  properties: z.record(z.string(), z.unknown()),
});

const columnOf = columnFinder(POINT_COLUMNS);

function cellsOf(feature: unknown, onUnknownProperty: (name: string) => void): PointRecord['cells'] {
  const { id, geometry, properties } = checked(featureSchema, feature);
  const names = Object.keys(properties);
  checkDistinct(names, names.map(columnOf));
  const cells: PointRecord['cells'] = {};
  for (const name of names) {
    const column = columnOf(name);
    if (column) cells[column] = locating(name, () => checked(cellSchema, properties[name]));
    else onUnknownProperty(name);
  }
  const [lng, lat] = geometry.coordinates;
  return { ...cells, id: cells.id || id, lat, lng };
}

export const readGeoJson = (text: string, onUnknownProperty: (name: string) => void): PointRecord[] =>
  readJson(text, collectionSchema).features.map((feature, index) => {
    const place = `Feature ${index + 1}`;
    return { place, cells: locating(place, () => cellsOf(feature, onUnknownProperty)) };
  });
