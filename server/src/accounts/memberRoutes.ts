import { HOUR_MS, MINUTE_MS } from '@bjnav/core/time';
import { commentReadingRoutes, commentWritingRoutes } from '../comments/routes';
import type { ServerContext } from '../context';
import { feedbackRoutes } from '../feedback/routes';
import type { Job } from '../jobs/runner';
import { handoffReturnRoutes, linkRoutes } from '../official/routes';
import { standInConsentRoutes } from '../official/standIn/consentRoutes';
import { standInControlRoutes } from '../official/standIn/controlRoutes';
import { pollApplications } from '../permits/polling';
import { permitRoutes } from '../permits/routes';
import { vehicleRoutes } from '../vehicles/routes';
import { accountRoutes } from './accountRoutes';
import { authRoutes } from './authRoutes';
import { purge } from './deletion';
import type { Routes } from '../http/routes';
import { requireSession } from './sessions';

const signedInRoutes: Routes = async (app, { context }) => {
  app.decorateRequest('session');
  app.addHook('onRoute', (route) => void (route.schema = { ...route.schema, security: [{ bearer: [] }] }));
  app.addHook('onRequest', async (request) => {
    request.session = await requireSession(context, request);
  });
  for (const routes of [accountRoutes, vehicleRoutes, linkRoutes, permitRoutes, commentWritingRoutes, feedbackRoutes]) {
    app.register(routes, { context });
  }
  if (context.config.demo) app.register(standInControlRoutes, { context });
};

/** Accounts and all that belongs to them. */
export const memberRoutes: Routes = async (app, { context }) => {
  for (const routes of [authRoutes, commentReadingRoutes, handoffReturnRoutes, signedInRoutes]) {
    app.register(routes, { context });
  }
  if (context.config.demo) app.register(standInConsentRoutes, { context });
};

export const memberJobs = (context: ServerContext): Job[] => [
  // Each application has its own time in the database. The job only looks for those that are due.
  { name: 'poll permit applications', everyMs: MINUTE_MS, run: () => pollApplications(context) },
  { name: 'purge deleted accounts', everyMs: HOUR_MS, run: () => purge(context) },
];
