import type { Fix } from '@bjnav/core/guidance';
import { MINUTE_MS } from '@bjnav/core/time';
import { InputError } from '../inputError';
import { readTable } from '../tables/readTable';
import { gpxRows } from './gpxRows';
import { FIX_COLUMNS, readFix } from './readFix';

/** Reads GPX or CSV into fixes in order of time. Of several with one time, the first in the file counts. */
export function readTrace(text: string): Fix[] {
  const rows = text.trimStart().startsWith('<') ? gpxRows(text) : readTable(text, FIX_COLUMNS);
  const all = rows.map(readFix).sort((a, b) => a.atMs - b.atMs);
  const fixes = all.filter(({ atMs }, i) => atMs !== all[i - 1]?.atMs);
  if (fixes.length === 0) throw new InputError('The trace has no fixes.');
  if (all.length > 2 * fixes.length && fixes.every(({ atMs }) => atMs % MINUTE_MS === 0)) {
    throw new InputError('The times have lost their seconds. Save the column as YYYY-MM-DD HH:MM:SS.');
  }
  return fixes;
}
