import { stripVTControlCharacters } from 'node:util';
import type { VehicleKind } from '@bjnav/core/rules';
import { InputError, locating, quoted } from '../../inputError';
import { readDate } from '../../tables/readDate';
import { readNumber } from '../../tables/readNumber';
import { wordFinder, wordReader } from '../../tables/readWord';
import { DERIVED_SOURCES, idFrom, type PointDraft, SINCE_ALWAYS } from '../draft';
import type { PointColumn, PointRecord } from './columns';
import { type Datum, toWgs84 } from './datum';
import { readHours } from './readHours';

const COMPASS = {
  N: ['north', 'northbound', '北', '南向北'],
  NE: ['northeast', '东北'],
  E: ['east', 'eastbound', '东', '西向东'],
  SE: ['southeast', '东南'],
  S: ['south', 'southbound', '南', '北向南'],
  SW: ['southwest', '西南'],
  W: ['west', 'westbound', '西', '东向西'],
  NW: ['northwest', '西北'],
  both: ['all', '双向'],
};
/** What spreadsheets and databases write for no value. */
const NO_VALUE = /^(|[-–—/]|n\/?a|#n\/a|null|none|\\n|无)$/i;

const findCompassPoint = wordFinder(COMPASS);

const readKind = wordReader({
  restriction: ['限行', '限行点', '禁行'],
  camera: ['摄像头', '电子眼', '探头'],
  notice: ['通告', '公告', '通知'],
});

const readVehicleKind = wordReader({
  nonlocal: ['外地', '外地车', '外埠', '外埠车', '外地车辆', '非京牌'],
  fuel: ['燃油', '燃油车'],
  newEnergy: ['新能源', '新能源车'],
  truck: ['trucks', '货车'],
  all: ['everyone', '全部', '所有车辆'],
});

function readVehicleKinds(typed: string): VehicleKind[] {
  const words = typed.normalize('NFKC').match(/(?:(?:new|non) )?[\p{L}\p{N}_-]+/giu) ?? [];
  const kinds = new Set(words.map(readVehicleKind));
  return kinds.has('all') ? [] : [...kinds].filter((kind) => kind !== 'all');
}

function readDirection(typed: string): number | null {
  const point = findCompassPoint(typed.replace(/^[由自从向]|方向$/g, '').replace('往', '向'));
  if (point) return point === 'both' ? null : 45 * Object.keys(COMPASS).indexOf(point);
  if (!/\p{Nd}/u.test(typed)) throw new InputError(`${quoted(typed)} is not a direction. Use degrees, NE or 北向南.`);
  const degrees = readDegrees(typed);
  if (degrees < 0 || degrees > 360) throw new InputError(`${degrees} is not a heading from 0 to 360.`);
  return degrees % 360;
}

const readDegrees = (typed: string): number => readNumber(typed.replace(/°$/, ''));

const textUpTo =
  (maxLength: number) =>
  (typed: string): string => {
    const text = stripVTControlCharacters(typed)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim();
    if (text.length > maxLength) throw new InputError(`${quoted(text)} is longer than ${maxLength} characters.`);
    return text;
  };
const readTitle = textUpTo(200);
const readRule = textUpTo(1000);

function readId(typed: string): string {
  const source = DERIVED_SOURCES.find((name) => typed.startsWith(`${name}:`));
  if (source) throw new InputError(`Ids that start with "${source}:" are kept for the server's own points.`);
  return textUpTo(64)(typed);
}

export function readPoint({ place, cells }: PointRecord, datum: Datum): PointDraft {
  const required = <T>(column: PointColumn, read: (text: string) => T): T =>
    locating(`${place}, ${column}`, () => {
      const text = cells[column];
      if (!text) throw new InputError('A value is required.');
      return read(text);
    });
  const optional = <T>(column: PointColumn, read: (text: string) => T): T | null =>
    NO_VALUE.test(cells[column] ?? '') ? null : required(column, read);

  const kind = required('kind', readKind);
  const title = required('title', readTitle);
  const asGiven = { lat: required('lat', readDegrees), lng: required('lng', readDegrees) };
  const direction = optional('direction', readDirection);
  const validFrom = optional('validFrom', readDate) ?? SINCE_ALWAYS;
  const validTo = optional('validTo', readDate);
  if (validTo && validTo < validFrom) throw new InputError(`${place}: validTo, ${validTo}, is before validFrom.`);
  return {
    // From the position as given, so that importing again with the right datum moves a point and does not add one.
    id: optional('id', readId) ?? idFrom(kind, title, asGiven, direction),
    source: 'operator',
    kind,
    title,
    titleEn: optional('titleEn', readTitle),
    rule: optional('rule', readRule) ?? title,
    ruleEn: optional('ruleEn', readRule),
    ...locating(place, () => toWgs84(asGiven, datum)),
    direction,
    activeHours: optional('activeHours', readHours),
    appliesTo: optional('appliesTo', readVehicleKinds) ?? [],
    validFrom,
    validTo,
    ruleId: null,
  };
}
