import { mapReplySchema, type PointsReply, pointsReplySchema } from '@bjnav/core/api';
import type { RootState } from '@/app/store';
import {
  mapReceived,
  oldDataDropped,
  pointsReceived,
  rulesReceived,
  selectPointsCursor,
  servedRulesSchema,
} from '@/features/reference/referenceSlice';
import { toFailure } from '@/lib/failure';
import { api } from './base';
import { callApi } from './transport';

async function pointsSince(since: string | undefined, signal: AbortSignal): Promise<PointsReply> {
  const reply = await callApi({ url: '/points', params: { since }, schema: pointsReplySchema, signal });
  // A cursor that went back is from a restored database, which cannot tell what changed since ours.
  const wentBack = since !== undefined && Date.parse(reply.cursor) < Date.parse(since);
  return wentBack && !reply.complete ? pointsSince(undefined, signal) : reply;
}

export const referenceApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Brings the cached map info, rules and points up to date. Each is kept as it arrives. */
    referenceSync: build.query<null, void>({
      async queryFn(_, { dispatch, getState, signal }) {
        const atMs = Date.now();
        dispatch(oldDataDropped(atMs));
        const since = selectPointsCursor(getState() as RootState) ?? undefined;
        try {
          await Promise.all([
            callApi({ url: '/map', schema: mapReplySchema, signal }).then((map) => dispatch(mapReceived(map))),
            callApi({ url: '/rotation', schema: servedRulesSchema, signal }).then((json) =>
              dispatch(rulesReceived({ json, atMs })),
            ),
            pointsSince(since, signal).then((reply) => dispatch(pointsReceived({ reply, atMs }))),
          ]);
          return { data: null };
        } catch (error) {
          return { error: toFailure(error) };
        }
      },
    }),
  }),
});
