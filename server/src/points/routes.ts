import { type PointsReply, pointsReplySchema } from '@bjnav/core/api';
import { z } from 'zod';
import { instantField, optional } from '../http/queryFields';
import type { Routes } from '../http/routes';
import type { ReferenceData } from '../reference/liveReference';

const LARGE_REPLY_POINTS = 100;

function changesSince({ stored, firstChangedAt, changedAt }: ReferenceData, sinceMs?: number): PointsReply {
  const changes = stored.filter((change) => change.changedAt > (sinceMs ?? -Infinity));
  return {
    points: changes.flatMap(({ point }) => point ?? []),
    deletedIds: sinceMs === undefined ? [] : changes.filter(({ point }) => !point).map(({ id }) => id),
    cursor: new Date(changedAt).toISOString(),
    complete: sinceMs === undefined || sinceMs < (firstChangedAt ?? Infinity),
  };
}

/** New phones, and all phones after an import, ask for the same large reply, and routes would wait while it is written. */
function rememberingSerializer(): (reply: PointsReply) => string {
  let last = { key: '', json: '' };
  return (reply) => {
    const { cursor, complete, points, deletedIds } = reply;
    if (points.length < LARGE_REPLY_POINTS) return JSON.stringify(reply);
    // An earlier `since` only adds to the lists, so at one cursor their lengths tell replies apart.
    const key = [cursor, complete, points.length, deletedIds.length].join();
    if (key !== last.key) last = { key, json: JSON.stringify(reply) };
    return last.json;
  };
}

export const pointRoutes: Routes = async (app, { context }) => {
  app.get(
    '/points',
    {
      serializerCompiler: rememberingSerializer,
      schema: {
        summary: 'Restriction points, cameras and notices: all, or the changes since an earlier reply',
        querystring: z.object({ since: optional(instantField) }),
        response: { 200: pointsReplySchema },
      },
    },
    ({ query }) => changesSince(context.reference.current, query.since),
  );
};
