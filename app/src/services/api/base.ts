import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type Failure, toFailure } from '@/lib/failure';
import { type ApiCall, callApi } from './transport';

const baseQuery: BaseQueryFn<ApiCall, unknown, Failure> = (call, { signal }) =>
  callApi({ signal, ...call }).then(
    (data) => ({ data }),
    (error) => ({ error: toFailure(error) }),
  );

/** Each resource's file adds its endpoints with `injectEndpoints`. */
export const api = createApi({ baseQuery, endpoints: () => ({}) });
