import type { Fix } from '@bjnav/core/guidance';
import { InputError, locating, quoted } from '../inputError';
import { readInstant } from '../tables/readDate';
import { readNumber } from '../tables/readNumber';
import type { TableRow } from '../tables/readTable';

/** The names that loggers give a fix's fields, as CSV headings or as GPX elements. */
export const FIX_COLUMNS = {
  t: { required: true, aliases: ['time', 'timestamp', 'datetime', '时间', '定位时间'] },
  lat: { required: true, aliases: ['latitude', '纬度'] },
  lng: { required: true, aliases: ['lon', 'long', 'longitude', '经度'] },
  accuracy: { aliases: ['accuracy (m)', 'acc', 'hacc', 'horizontal accuracy', '精度'] },
  speed: { aliases: ['speed (m/s)', '速度'] },
  speedKmh: { aliases: ['速度 (km/h)'] },
  heading: { aliases: ['heading (deg)', 'course', 'bearing', 'bearing (deg)', '方向', '航向'] },
};

export type FixRow = TableRow<keyof typeof FIX_COLUMNS>;

function degrees(text: string, limit: number): number {
  const value = readNumber(text);
  if (Math.abs(value) > limit) throw new InputError(`${quoted(text)} is not between -${limit} and ${limit}.`);
  return value;
}

/** Loggers leave the cell empty, or write one of these or -1, for a value that the phone did not give. */
function measurement(text: string): number | null {
  if (/^(|-|nan|null|none|n\/?a)$/i.test(text)) return null;
  const value = readNumber(text);
  return value < 0 ? null : value;
}

export function readFix({ line, cells }: FixRow): Fix {
  const cell = <T>(name: keyof typeof cells, read: (text: string) => T): T =>
    locating(`Line ${line}, ${name}`, () => read(cells[name]));
  const kmh = cell('speedKmh', measurement);
  return {
    atMs: cell('t', readInstant),
    lat: cell('lat', (text) => degrees(text, 90)),
    lng: cell('lng', (text) => degrees(text, 180)),
    accuracyM: cell('accuracy', measurement),
    speed: cell('speed', measurement) ?? (kmh === null ? null : kmh / 3.6),
    heading: cell('heading', measurement),
  };
}
