import { randomUUID } from 'node:crypto';
import { feedbackInputSchema, feedbackReplySchema } from '@bjnav/core/api';
import { HOUR_MS } from '@bjnav/core/time';
import { isoInstant } from '../accounts/instant';
import { spendOrRefuse } from '../accounts/quotas';
import type { Routes } from '../http/routes';

export const feedbackRoutes: Routes = async (app, { context }) => {
  app.post(
    '/feedback',
    {
      schema: {
        summary: 'Send feedback to the operator',
        body: feedbackInputSchema,
        response: { 200: feedbackReplySchema },
      },
    },
    // The point is not looked up: feedback on one that has since been removed is still worth reading.
    async ({ session: { uid }, body: { category, text, pointId = null } }) => {
      // A retry after a lost answer repeats the same words.
      const sent = await context.db
        .selectFrom('feedback')
        .selectAll()
        .where((eb) => eb.and({ uid, category, text }))
        .where('createdAt', '>', context.clock.now() - HOUR_MS)
        .execute();
      const earlier = sent.find((row) => row.pointId === pointId);
      if (earlier) return { feedback: { ...earlier, createdAt: isoInstant(earlier.createdAt) } };

      await spendOrRefuse(context, { key: `feedback ${uid}`, limit: 30, windowMs: HOUR_MS });
      const row = { id: randomUUID(), uid, category, text, pointId, createdAt: context.clock.now() };
      await context.db.insertInto('feedback').values(row).execute();
      return { feedback: { ...row, createdAt: isoInstant(row.createdAt) } };
    },
  );
};
