import { profileSchema, userReplySchema } from '@bjnav/core/api';
import { requestDeletion } from './deletion';
import { emptyResponse } from './routeSchemas';
import type { Routes } from '../http/routes';
import { closeSession } from './sessions';
import { readUser, renameUser } from './users';

const response = { 200: userReplySchema };

export const accountRoutes: Routes = async (app, { context }) => {
  app.post(
    '/auth/logout',
    { schema: { summary: 'End this session', response: emptyResponse } },
    async ({ session }) => {
      await closeSession(context, session);
      return {};
    },
  );

  app.get('/account', { schema: { summary: 'The signed-in user', response } }, async ({ session }) => ({
    user: await readUser(context, session.uid),
  }));

  app.patch(
    '/account',
    { schema: { summary: 'Change the nickname', body: profileSchema, response } },
    async ({ session, body }) => {
      await renameUser(context, session.uid, body.nickname);
      return { user: await readUser(context, session.uid) };
    },
  );

  app.post(
    '/account/deletion',
    { schema: { summary: 'Close the account and have it purged', response } },
    async ({ session }) => {
      await requestDeletion(context, session.uid);
      return { user: await readUser(context, session.uid) };
    },
  );
};
