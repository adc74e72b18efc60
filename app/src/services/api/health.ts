import { api } from './base';

export const healthApi = api.injectEndpoints({
  endpoints: (build) => ({
    health: build.query<{ permitAuthority?: boolean }, void>({ query: () => ({ url: '/health' }) }),
  }),
});
