import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfig } from '../config';
import { refuseUnreadableRequest } from './clientError';
import { sendError } from './errors';
import { loggingOptions, type LogStream } from './logging';
import { publishOpenApi } from './openApi';
import { generalLimit } from './rateLimit';

const MAX_BODY_BYTES = 128 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

const securityHeaders = ({ sentryDsn }: ServerConfig): FastifyHelmetOptions => ({
  contentSecurityPolicy: {
    directives: {
      fontSrc: ["'self'", 'data:'],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // maplibre-gl starts its worker, and decodes tiles, from blobs.
      workerSrc: ["'self'", 'blob:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
      // It would break plain HTTP on a home or office network.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

/** A Fastify server with all that every route shares, and no routes of the product's yet. */
export async function createShell(config: ServerConfig, logStream?: LogStream): Promise<FastifyInstance> {
  const app = fastify({
    ...loggingOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests that arrive on an open connection during a stop are still answered.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: refuseUnreadableRequest,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler).setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, done) => {
    // Verdicts age and accounts are private. Tiles and the web build set their own.
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(helmet, securityHeaders(config));
  await app.register(rateLimit, generalLimit(config.requestsPerMinute));
  await publishOpenApi(app);
  return app;
}
