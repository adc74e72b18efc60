import { z } from 'zod';
import { instantSchema } from './common';
import { type TextLimits, writtenText } from './writtenText';

export const COMMENT_LIMITS: TextLimits = { min: 1, max: 300 };
export const COMMENTS_PER_PAGE = 20;

export const pointIdSchema = z.string().regex(/^\P{Cc}{1,200}$/u, 'Use the id of a point');

export const commentSchema = z.object({
  id: z.string(),
  pointId: z.string(),
  uid: z.string(),
  nickname: z.string(),
  text: z.string(),
  createdAt: instantSchema,
});
export type PointComment = z.infer<typeof commentSchema>;

/** `POST /comments` */
export const commentInputSchema = z.object({ pointId: pointIdSchema, text: writtenText(COMMENT_LIMITS) });
export type CommentInput = z.infer<typeof commentInputSchema>;

export const commentReplySchema = z.object({ comment: commentSchema });
export type CommentReply = z.infer<typeof commentReplySchema>;

/** `GET /comments?pointId=`, newest first. Pass `next` as `before` to get the page after it. */
export const commentPageSchema = z.object({ comments: z.array(commentSchema), next: z.string().nullable() });
export type CommentPage = z.infer<typeof commentPageSchema>;
