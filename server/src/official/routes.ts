import {
  HANDOFF_RETURNS,
  handoffProofSchema,
  handoffReplySchema,
  handoffRequestSchema,
  officialLinkSchema,
} from '@bjnav/core/api';
import type { Routes } from '../http/routes';
import { finishHandoff, readLink, startHandoff, unlink } from './link';

const response = { 200: officialLinkSchema };

export const linkRoutes: Routes = async (app, { context }) => {
  app.get('/official/link', { schema: { summary: 'The state of the official link', response } }, ({ session }) =>
    readLink(context, session.uid),
  );

  app.post(
    '/official/link',
    {
      schema: {
        summary: 'Start the authorization handoff',
        body: handoffRequestSchema.nullish(),
        response: { 200: handoffReplySchema },
      },
    },
    async ({ session, body }) => ({
      authorizeUrl: await startHandoff(context, session.uid, body ?? handoffRequestSchema.parse({})),
    }),
  );

  app.post(
    '/official/link/confirm',
    { schema: { summary: 'Finish the authorization handoff', body: handoffProofSchema, response } },
    async ({ session, body }) => {
      await finishHandoff(context, session.uid, body);
      return readLink(context, session.uid);
    },
  );

  app.delete(
    '/official/link',
    { schema: { summary: 'Unlink the official account', response } },
    async ({ session }) => {
      await unlink(context.db, session.uid);
      return readLink(context, session.uid);
    },
  );
};

/** Where the handoff lands in a browser. The app reads the window's address and closes it. */
export const handoffReturnRoutes: Routes = async (app) => {
  app.get(HANDOFF_RETURNS.web, { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/plain; charset=utf-8').send('请返回应用。 Return to the app.'),
  );
};
