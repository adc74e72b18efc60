import type { RestrictionPoint } from '@bjnav/core/api';
import type { Db } from '../db/database';
import { changeReference } from '../reference/change';
import { type PointDraft, type PointSource, stamped } from './draft';

export interface StoredPoint {
  id: string;
  changedAt: number;
  /** Null once deleted. */
  point: RestrictionPoint | null;
}

export interface SavedCounts {
  added: number;
  updated: number;
  removed: number;
}

const ROWS_PER_INSERT = 500;

export async function loadPoints(db: Db): Promise<StoredPoint[]> {
  const rows = await db.selectFrom('points').select(['id', 'body', 'changedAt']).orderBy('id').execute();
  return rows.map(({ id, body, changedAt }) => ({
    id,
    changedAt,
    point: body === null ? null : stamped(JSON.parse(body) as PointDraft, changedAt),
  }));
}

/** Only a server writes these, so they show that one has run on the database. */
export const hasDerivedPoints = async (db: Db): Promise<boolean> =>
  (await db.selectFrom('points').select('id').where('source', '!=', 'operator').limit(1).execute()).length > 0;

/** Adds or updates the drafts, and deletes every other point of the `replacing` sources. Equal points keep their stamp. */
export function savePoints(
  db: Db,
  nowMs: number,
  drafts: readonly PointDraft[],
  replacing: readonly PointSource[],
): Promise<SavedCounts> {
  return changeReference(db, nowMs, async (transaction, changedAt) => {
    const stored = await transaction.selectFrom('points').selectAll().where('body', 'is not', null).execute();
    const storedBodies = new Map(stored.map(({ id, body }) => [id, body]));
    const wanted = new Set(drafts.map(({ id }) => id));
    const written = drafts
      .map((draft) => ({ id: draft.id, source: draft.source, body: JSON.stringify(draft), changedAt }))
      .filter(({ id, body }) => storedBodies.get(id) !== body);
    const deleted = stored
      .filter(({ id, source }) => replacing.includes(source) && !wanted.has(id))
      .map((row) => ({ ...row, body: null, changedAt }));

    const rows = [...written, ...deleted];
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await transaction
        .insertInto('points')
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((clash) => clash.column('id').doUpdateSet(({ ref }) => ({ body: ref('excluded.body'), changedAt })))
        .execute();
    }
    const updated = written.filter(({ id }) => storedBodies.has(id)).length;
    return { changed: rows.length > 0, added: written.length - updated, updated, removed: deleted.length };
  });
}
