import { commentInputSchema, commentPageSchema, commentReplySchema, pointIdSchema } from '@bjnav/core/api';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { HttpError } from '../http/errors';
import { addComment, cursorSchema, readCommentPage } from './store';

export const commentReadingRoutes: Routes = async (app, { context }) => {
  app.get(
    '/comments',
    {
      schema: {
        summary: "A page of a point's comments",
        querystring: z.object({ pointId: pointIdSchema, before: cursorSchema.optional() }),
        response: { 200: commentPageSchema },
      },
    },
    ({ query }) => readCommentPage(context.db, query.pointId, query.before),
  );
};

export const commentWritingRoutes: Routes = async (app, { context }) => {
  app.post(
    '/comments',
    { schema: { summary: 'Comment on a point', body: commentInputSchema, response: { 200: commentReplySchema } } },
    async ({ session, body }) => {
      if (!context.reference.current.pointsById.has(body.pointId)) {
        throw new HttpError(404, 'no_such_point', 'There is no such point.');
      }
      return { comment: await addComment(context, session.uid, body) };
    },
  );
};
