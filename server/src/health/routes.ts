import { mapStampSchema } from '@bjnav/core/api';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { configuredAuthority } from '../official/configuredAuthority';
import { ruleWarnings } from '../rules/warnings';

const healthSchema = z.object({
  status: z.literal('ok'),
  /** Routes are still planned while it is down, so the status stays 200. */
  database: z.enum(['up', 'down']),
  map: mapStampSchema,
  permitAuthority: z.boolean(),
  warnings: z.array(z.string()),
});

export const healthRoutes: Routes = async (app, { context }) => {
  const { reference, map, clock } = context;
  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: { summary: 'Answers once routes can be planned', response: { 200: healthSchema } },
    },
    (): z.infer<typeof healthSchema> => ({
      status: 'ok',
      database: reference.inTouch ? 'up' : 'down',
      map: map.pack.info,
      permitAuthority: configuredAuthority(context) !== null,
      warnings: ruleWarnings(reference.current.rulebook, clock.now()),
    }),
  );
};
