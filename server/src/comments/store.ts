import { randomUUID } from 'node:crypto';
import { type CommentInput, type CommentPage, COMMENTS_PER_PAGE, type PointComment } from '@bjnav/core/api';
import { HOUR_MS } from '@bjnav/core/time';
import { z } from 'zod';
import { isoInstant } from '../accounts/instant';
import { spendOrRefuse } from '../accounts/quotas';
import { readUser } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';

/** A comment's time and id. Unlike an offset, it holds its place while others are posting. */
export const cursorSchema = z.string().regex(/^\d{1,15}_[\da-f-]{36}$/, 'Use the `next` of an earlier page');

interface CommentFilter {
  pointId?: string;
  uid?: string;
  before?: string;
  limit?: number;
}

/** Newest first. A deleted account's comments are hidden before they are purged. */
export async function findComments(db: Db, { pointId, uid, before, limit }: CommentFilter): Promise<PointComment[]> {
  let query = db
    .selectFrom('comments')
    .innerJoin('users', 'users.uid', 'comments.uid')
    .selectAll('comments')
    .select('nickname')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('comments.createdAt', 'desc')
    .orderBy('id', 'desc');
  if (pointId) query = query.where('pointId', '=', pointId);
  if (uid) query = query.where('comments.uid', '=', uid);
  if (limit) query = query.limit(limit);
  if (before) {
    const [atMs, id] = before.split('_');
    query = query.where((eb) => eb(eb.refTuple('comments.createdAt', 'id'), '<', eb.tuple(Number(atMs), id)));
  }
  return (await query.execute()).map((row) => ({ ...row, createdAt: isoInstant(row.createdAt) }));
}

export async function readCommentPage(db: Db, pointId: string, before?: string): Promise<CommentPage> {
  const found = await findComments(db, { pointId, before, limit: COMMENTS_PER_PAGE + 1 });
  if (found.length <= COMMENTS_PER_PAGE) return { comments: found, next: null };
  const { createdAt, id } = found[COMMENTS_PER_PAGE - 1];
  return { comments: found.slice(0, COMMENTS_PER_PAGE), next: `${Date.parse(createdAt)}_${id}` };
}

/** Repeating one's last comment on a point within the hour, as a retry does, gives that comment. */
export async function addComment(
  context: ServerContext,
  uid: string,
  { pointId, text }: CommentInput,
): Promise<PointComment> {
  const { db, clock } = context;
  const createdAt = clock.now();
  const [last] = await findComments(db, { pointId, uid, limit: 1 });
  if (last?.text === text && Date.parse(last.createdAt) > createdAt - HOUR_MS) return last;

  await spendOrRefuse(context, { key: `comment ${uid}`, limit: 60, windowMs: HOUR_MS });
  const comment = { id: randomUUID(), pointId, uid, text };
  await db
    .insertInto('comments')
    .values({ ...comment, createdAt })
    .execute();
  const { nickname } = await readUser(context, uid);
  return { ...comment, nickname, createdAt: isoInstant(createdAt) };
}
