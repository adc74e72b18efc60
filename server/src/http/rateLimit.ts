import { MINUTE_MS } from '@bjnav/core/time';
import { normalizeIP, type RateLimitOptions, type RateLimitPluginOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { HttpError } from './errors';

const ADDRESSES_REMEMBERED = 50_000;
const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/** The operator's own checks and benchmarks, as opposed to what a proxy on this machine passes on. */
const isFromThisMachine = ({ ip, headers }: FastifyRequest): boolean =>
  LOOPBACK.test(ip) && !headers['x-forwarded-for'] && !headers['x-real-ip'] && !headers.forwarded;

/** The limit for each address on every route that has none of its own. */
export const generalLimit = (requestsPerMinute: number): RateLimitPluginOptions => ({
  max: requestsPerMinute,
  timeWindow: MINUTE_MS,
  cache: ADDRESSES_REMEMBERED,
  allowList: isFromThisMachine,
  errorResponseBuilder: (_request, { after }) =>
    new HttpError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
});

/** A route's `config` for a tight limit on each address, or on each address and key. `keyOf` sees the validated request. */
export const limitedTo = (
  max: number,
  minutes: number,
  keyOf?: (request: FastifyRequest) => string,
): { rateLimit: RateLimitOptions } => ({
  rateLimit: {
    max,
    timeWindow: minutes * MINUTE_MS,
    hook: 'preHandler',
    allowList: [],
    keyGenerator: (request) => `${normalizeIP(request.ip)} ${keyOf?.(request) ?? ''}`,
  },
});
