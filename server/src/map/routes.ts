import { mapReplySchema } from '@bjnav/core/api';
import { type Routes, UNCHECKED_REPLY } from '../http/routes';
import { tilePathFor } from '../tiles/routes';

export const mapRoutes: Routes = async (app, { context }) => {
  const { id, date, sample, bounds, shapes, missingFacts } = context.map.pack.info;
  app.get(
    '/map',
    {
      ...UNCHECKED_REPLY,
      schema: { summary: 'The map in use, its tiles and the outlines of its zones', response: { 200: mapReplySchema } },
    },
    () => ({ id, date, sample, bounds, shapes, missingFacts, tilePath: tilePathFor(id) }),
  );
};
