import { api } from './base';

export const healthApi = api.injectEndpoints({
  endpoints: (build) => ({ health: build.query<unknown, void>({ query: () => ({ url: '/health' }) }) }),
});
