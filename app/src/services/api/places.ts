import { type PlacesReply, placesReplySchema } from '@bjnav/core/api';
import type { Language } from '@bjnav/core/rules';
import { api } from './base';

export const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    places: build.query<PlacesReply, { q: string; lang: Language; near?: string }>({
      query: (params) => ({ url: '/places', params, schema: placesReplySchema }),
    }),
  }),
});
