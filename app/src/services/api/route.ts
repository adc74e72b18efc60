import { type RouteQuestion, routeQueryString, type RouteReply, routeReplySchema } from '@bjnav/core/api';
import { api } from './base';
import { callApi } from './transport';

/** "Now" is the device's, since the trip is judged again by the same clock while driving. */
const routeUrl = (question: RouteQuestion): string =>
  `/route?${routeQueryString({ ...question, departMs: question.departMs ?? Date.now() })}`;

export const fetchRoute = (question: RouteQuestion, signal?: AbortSignal): Promise<RouteReply> =>
  callApi({ url: routeUrl(question), schema: routeReplySchema, signal });

export const routeApi = api.injectEndpoints({
  endpoints: (build) => ({
    route: build.query<RouteReply, RouteQuestion>({
      query: (question) => ({ url: routeUrl(question), schema: routeReplySchema }),
      keepUnusedDataFor: 0,
    }),
  }),
});
