import { randomUUID } from 'node:crypto';
import { constants as zlibConstants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { RateLimit } from '../rate-limit';
import { parseInput } from '../validation';
import type { Viewer } from '../viewer';
import { convertToApiError } from './error-handler';

const MAX_BODY_BYTES = 256 * 1024;
// Up to the size of a page of items, one zlib call costs less than a stream.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

/**
 * - `public`: no token is read.
 * - `session`: any valid token, including a banned member's.
 * - `account`: not banned; onboarding may be incomplete.
 * - `member` (default): not banned, and onboarded unless the request only reads.
 * - `moderator`: a member with that role.
 */
export type RouteAccess = 'public' | 'session' | 'account' | 'member' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: RouteAccess;
    /** Replaces the default per-account limit. */
    rateLimit?: RateLimit;
    /** Exempts a `public` route from the default per-network limit. */
    skipsNetworkLimit?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route whose access is not `public`. */
    viewer: Viewer;
  }
}

// Built once here, because @fastify/helmet parses its options again on every request.
const setSecurityHeaders = helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } });

export type HttpApp = ReturnType<typeof createHttpApp>;

export function createHttpApp({ config, logger }: ServerContext) {
  const app = Fastify({
    loggerInstance: logger,
    // The default request log holds URLs, which can contain search text and coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES ?? false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: parseInput(schema, input),
  }));
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => {
    const apiError = convertToApiError(error, request.log);
    return reply.status(apiError.status).type('application/json').send(apiError.toBody());
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });

  app.addHook('onRequest', (request, reply, done) => {
    // Otherwise a phone's HTTP cache keeps private replies on disk after sign-out. Media overrides it.
    reply.header('Cache-Control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    globalDecompression: false,
  });
  if (config.CORS_ORIGINS.length > 0) {
    app.register(cors, {
      origin: config.CORS_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Location', 'Upload-Offset', 'Upload-Length'],
      maxAge: 3600,
    });
  }
  app.register(swagger, {
    openapi: {
      info: { title: 'Eloba API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
