import type { Db } from '../db/database';
import { printEntries } from '../feedback/printEntries';
import { InputError } from '../inputError';
import { findComments } from './store';

export async function listComments(db: Db, { point, json }: { point?: string; json?: boolean } = {}): Promise<void> {
  const comments = (await findComments(db, { pointId: point })).reverse();
  printEntries(comments, {
    json,
    none: 'No comments.',
    heading: ({ id, pointId, nickname }) => [id, pointId, nickname],
  });
}

export async function removeComment(db: Db, id: string): Promise<void> {
  await db
    .deleteFrom('comments')
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new InputError(`There is no comment ${id}. "bjnav comments" lists their ids.`));
  console.log(`Removed comment ${id}.`);
}
