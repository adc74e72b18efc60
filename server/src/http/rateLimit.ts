import { MINUTE_MS } from '@bjnav/core/time';
import type { RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { HttpError } from './errors';

const ADDRESSES_REMEMBERED = 50_000;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** The operator's own checks and benchmarks, as opposed to what a proxy on this machine passes on. */
const isFromThisMachine = ({ ip, headers }: FastifyRequest): boolean =>
  LOOPBACK.test(ip) && !headers['x-forwarded-for'] && !headers['x-real-ip'] && !headers.forwarded;

/** The limit for each address over all routes. Sign-in and posting have tighter quotas of their own. */
export const generalLimit = (requestsPerMinute: number): RateLimitPluginOptions => ({
  max: requestsPerMinute,
  timeWindow: MINUTE_MS,
  cache: ADDRESSES_REMEMBERED,
  allowList: isFromThisMachine,
  errorResponseBuilder: (_request, { after }) =>
    new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
});
