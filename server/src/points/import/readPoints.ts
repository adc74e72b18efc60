import { InputError, quoted } from '../../inputError';
import { readTable } from '../../tables/readTable';
import type { PointDraft } from '../draft';
import { POINT_COLUMNS, type PointRecord } from './columns';
import type { Datum } from './datum';
import { readGeoJson } from './readGeoJson';
import { readPoint } from './readPoint';

/** Every phone keeps a copy of them all. */
const MAX_POINTS = 20_000;
const LOOKS_LIKE_JSON = /^[\s[]*\{|"FeatureCollection"/;

export interface PointsRead {
  points: PointDraft[];
  /** Columns or properties that mean nothing to us. One may be a misspelling, so the operator is told. */
  ignored: string[];
}

const readCsv = (text: string, onUnknownColumn: (heading: string) => void): PointRecord[] =>
  readTable(text, POINT_COLUMNS, onUnknownColumn).map(({ line, cells }) => ({ place: `Line ${line}`, cells }));

/** Reads an operator's CSV or GeoJSON, refusing the whole of it at the first fault. */
export function readPoints(text: string, datum: Datum): PointsRead {
  const ignored = new Set<string>();
  const read = LOOKS_LIKE_JSON.test(text) ? readGeoJson : readCsv;
  const records = read(text, (name) => ignored.add(name));
  if (records.length > MAX_POINTS) throw new InputError(`The file has more than the limit of ${MAX_POINTS} points.`);

  const byId = new Map<string, { place: string; point: PointDraft }>();
  for (const record of records) {
    const point = readPoint(record, datum);
    const earlier = byId.get(point.id);
    if (earlier && JSON.stringify(earlier.point) !== JSON.stringify(point)) {
      const shared = record.cells.id ? `the id ${quoted(point.id)}` : 'a kind, title and position';
      throw new InputError(`${earlier.place} and ${record.place} differ but share ${shared}. Give each its own id.`);
    }
    byId.set(point.id, { place: record.place, point });
  }
  return { points: [...byId.values()].map(({ point }) => point), ignored: [...ignored] };
}
