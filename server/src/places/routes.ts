import { MAX_QUERY_LENGTH, placesReplySchema } from '@bjnav/core/api';
import { languageSchema } from '@bjnav/core/rules';
import { z } from 'zod';
import { optional, positionField } from '../http/queryFields';
import { type Routes, UNCHECKED_REPLY } from '../http/routes';

const querySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH),
  near: optional(positionField),
  lang: optional(languageSchema),
});

export const placeRoutes: Routes = async (app, { context }) => {
  app.get(
    '/places',
    {
      ...UNCHECKED_REPLY,
      schema: { summary: 'Search for a place', querystring: querySchema, response: { 200: placesReplySchema } },
    },
    ({ query: { q, near, lang } }) => ({ places: context.map.places.search(q, { near, lang }) }),
  );
};
