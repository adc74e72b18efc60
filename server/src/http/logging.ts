import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

class QuietLogController extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    reply.log.debug({ req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Answered');
  }
}

/**
 * A request is logged by its route's pattern, since even a tile's path tells where a driver is.
 * An error is logged without its other fields, where database drivers put the values of a row.
 */
export const loggingOptions = (
  level: string,
  stream?: LogStream,
): Pick<FastifyServerOptions, 'logger' | 'logController'> => ({
  logController: new QuietLogController({ disableRequestLogging: true }),
  logger: {
    level,
    stream,
    serializers: {
      req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
    },
  },
});
