import { type PointsReply, pointsReplySchema } from '@bjnav/core/api';
import { z } from 'zod';
import { instantField, optional } from '../http/queryFields';
import { type Routes, UNCHECKED_REPLY } from '../http/routes';
import type { ReferenceData } from '../reference/liveReference';

function changesSince({ stored, firstChangedAt, changedAt }: ReferenceData, sinceMs?: number): PointsReply {
  const changes = stored.filter((change) => change.changedAt > (sinceMs ?? -Infinity));
  return {
    points: changes.flatMap(({ point }) => point ?? []),
    deletedIds: sinceMs === undefined ? [] : changes.filter(({ point }) => !point).map(({ id }) => id),
    cursor: new Date(changedAt).toISOString(),
    complete: sinceMs === undefined || sinceMs < (firstChangedAt ?? Infinity),
  };
}

export const pointRoutes: Routes = async (app, { context }) => {
  app.get(
    '/points',
    {
      ...UNCHECKED_REPLY,
      schema: {
        summary: 'Restriction points, cameras and notices: all, or the changes since an earlier reply',
        querystring: z.object({ since: optional(instantField) }),
        response: { 200: pointsReplySchema },
      },
    },
    ({ query }) => changesSince(context.reference.current, query.since),
  );
};
