import {
  announcementSchema,
  applicationInputSchema,
  type ApplicationReply,
  applicationReplySchema,
  applicationsReplySchema,
  permitOfferSchema,
  reminderChoiceSchema,
} from '@bjnav/core/api';
import { emptyResponse, idParams } from '../accounts/routeSchemas';
import type { Routes } from '../http/routes';
import type { ApplicationRow } from '../db/accountTables';
import {
  deleteApplication,
  listApplications,
  markAnnounced,
  readApplication,
  saveReminder,
  toApplication,
} from './store';
import { readOffer, submitApplication } from './submit';
import { syncApplication } from './sync';

const response = { 200: applicationReplySchema };
const reply = (row: ApplicationRow): ApplicationReply => ({ application: toApplication(row) });

export const permitRoutes: Routes = async (app, { context }) => {
  const { db } = context;

  app.get(
    '/permits',
    { schema: { summary: "The account's permit applications", response: { 200: applicationsReplySchema } } },
    async ({ session }) => ({ applications: await listApplications(db, session.uid) }),
  );

  app.get(
    '/permits/offer',
    { schema: { summary: 'The start dates and lengths on offer', response: { 200: permitOfferSchema } } },
    ({ session }) => readOffer(context, session.uid),
  );

  app.post(
    '/permits',
    { schema: { summary: 'Apply for a permit', body: applicationInputSchema, response } },
    async ({ session, body }) => reply(await submitApplication(context, session.uid, body)),
  );

  app.post(
    '/permits/:id/sync',
    { schema: { summary: 'Take the status and dates from the authority', params: idParams, response } },
    async ({ session, params }) =>
      reply(await syncApplication(context, await readApplication(db, session.uid, params.id))),
  );

  app.put(
    '/permits/:id/reminder',
    { schema: { summary: 'Set the expiry reminder', params: idParams, body: reminderChoiceSchema, response } },
    async ({ session, params, body }) => reply(await saveReminder(db, session.uid, params.id, body)),
  );

  app.post(
    '/permits/:id/announced',
    {
      schema: {
        summary: 'Note that a result has been announced',
        params: idParams,
        body: announcementSchema,
        response,
      },
    },
    async ({ session, params, body }) => reply(await markAnnounced(db, session.uid, params.id, body.status)),
  );

  app.delete(
    '/permits/:id',
    { schema: { summary: "Delete this server's copy of an application", params: idParams, response: emptyResponse } },
    async ({ session, params }) => {
      await deleteApplication(db, session.uid, params.id);
      return {};
    },
  );
};
