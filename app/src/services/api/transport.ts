import { errorReplySchema } from '@bjnav/core/api';
import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import type { z } from 'zod';
import { Failure, type FailureKind, toFailure } from '@/lib/failure';
import { readToken } from '@/services/session';
import { serverOrigin } from './serverOrigin';

const TIME_LIMIT_MS = 10_000;

const KIND_OF_STATUS: Partial<Record<number, FailureKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  429: 'tooMany',
};

export interface ApiCall<T = unknown> extends Pick<AxiosRequestConfig, 'method' | 'params' | 'data' | 'signal'> {
  url: string;
  headers?: Record<string, string>;
  /** Checks the reply, so that a captive portal's page or a newer server's shape never reaches a screen. */
  schema?: z.ZodType<T>;
}

export const http = axios.create({ timeout: TIME_LIMIT_MS, transitional: { clarifyTimeoutError: true } });

export const apiAddress = (path: string): string => `${serverOrigin() ?? ''}${path}`;

function failureOf(error: unknown): Failure {
  if (!isAxiosError(error)) return toFailure(error);
  const { response, code } = error;
  if (isCancel(error)) return new Failure('cancelled');
  if (!response) return new Failure(code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const { status, data } = response;
  const kind = KIND_OF_STATUS[status] ?? (status >= 500 ? 'server' : 'rejected');
  return new Failure(kind, { status, code: errorReplySchema.safeParse(data).data?.code });
}

/** The one way to the server. It throws only `Failure`. */
export async function callApi<T = unknown>({ schema, headers, ...request }: ApiCall<T>): Promise<T> {
  try {
    const baseURL = serverOrigin();
    if (!baseURL) throw new Failure('misconfigured');
    const token = await readToken();
    const bearer = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await http.request<T>({ ...request, baseURL, headers: { ...bearer, ...headers } });
    if (!schema) return data;
    const reply = schema.safeParse(data);
    if (!reply.success) throw new Failure('badReply');
    return reply.data;
  } catch (error) {
    throw failureOf(error);
  }
}
