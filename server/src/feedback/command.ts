import { isoInstant } from '../accounts/instant';
import type { Db } from '../db/database';
import { printEntries } from './printEntries';

export async function listFeedback(db: Db, { json }: { json?: boolean } = {}): Promise<void> {
  const rows = await db
    .selectFrom('feedback')
    .innerJoin('users', 'users.uid', 'feedback.uid')
    .selectAll('feedback')
    .select('email')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('feedback.createdAt')
    .execute();
  printEntries(
    rows.map((row) => ({ ...row, createdAt: isoInstant(row.createdAt) })),
    { json, none: 'No feedback.', heading: ({ category, email, pointId }) => [category, email, pointId] },
  );
}
