import type { MapStamp } from '@bjnav/core/api';
import { beijingInstant, DAY_MS } from '@bjnav/core/time';
import type { strings } from './strings';

const YEAR_MS = 366 * DAY_MS;

/** The gravest reason to distrust any of these maps, if there is one. */
export function mapNote(maps: readonly MapStamp[], nowMs: number, t: (typeof strings)['en']): string | null {
  if (maps.some(({ sample }) => sample)) return t.sample;
  const dates = maps.flatMap(({ date }) => date ?? []).sort();
  if (dates.length > 0 && nowMs - beijingInstant(dates[0]) > YEAR_MS) return t.old(dates[0].slice(0, 4));
  return dates.length < maps.length ? t.undated : null;
}
