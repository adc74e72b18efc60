import { STATUS_CODES } from 'node:http';
import type { ErrorReply } from '@bjnav/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage';

/** A refusal that the client is told of, as `{ code, message }`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** PostgreSQL's refusal of a NUL character in text. */
const UNSTORABLE_TEXT = '22021';

/** Some of Fastify's messages quote the whole address. */
const MAX_ECHO_LENGTH = 200;

/** `payload_too_large` for 413. */
export const codeForStatus = (status: number): string =>
  status === 400 ? 'invalid_request' : (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');

function refusalFor(error: FastifyError): HttpError | null {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const faults = error.validation
      .slice(0, 5)
      .map(({ instancePath, message }) => `${instancePath.slice(1) || error.validationContext}: ${message}`);
    return new HttpError(400, 'invalid_request', faults.join('; '));
  }
  if (error.code === UNSTORABLE_TEXT) return new HttpError(400, 'invalid_request', 'Text may not hold NUL characters.');
  if (error.statusCode && error.statusCode < 500) {
    return new HttpError(error.statusCode, codeForStatus(error.statusCode), error.message.slice(0, MAX_ECHO_LENGTH));
  }
  if (isDatabaseOutage(error)) {
    return new HttpError(503, 'database_unavailable', 'The database cannot be reached. Try again shortly.');
  }
  return null;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal) request.log.error({ err: error, req: request }, 'A request failed');
  const { status, code, message } = refusal ?? new HttpError(500, 'internal_error', 'The server failed. Try again.');
  void reply
    .code(status)
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message } satisfies ErrorReply);
}
