import compress from '@fastify/compress';
import cors from '@fastify/cors';
import { SERVER_TIME_HEADER } from '@tikir/core/contract/common';
import { LIMITS } from '@tikir/core/limits';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from './context/services';
import type { Api } from './http/api';
import { answerError, answerErrors } from './http/errors';
import { checkWithSchemas } from './http/schemas';
import { guardRoutes } from './router/access';
import { publishOpenApi } from './router/openApi';
import { addRoutes } from './router/routes';
import { serveWebApp } from './router/webApp';

// A phone that loses its signal in mid-request would otherwise keep its socket for ever.
const UPLOAD_TIMEOUT_MS = 60_000;
// A shorter reply is a dozen packets at most, so compressing it would cost more than it saves.
const COMPRESS_FROM_BYTES = 16 * 1024;

interface ServerOptions {
  /** The exported web bundle. Without it the server is the API alone. */
  webAppFolder?: string;
  /** Proxies beyond this machine whose `X-Forwarded-For` names the caller. */
  trustedProxies?: string[];
}

export async function createServer(services: Services, options: ServerOptions = {}): Promise<Api> {
  const api = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Every open app calls every few seconds, so only a debug log lists each call.
    logController: new LogController({
      disableRequestLogging: !services.log.isLevelEnabled('debug'),
    }),
    bodyLimit: LIMITS.requestBytes,
    trustProxy: ['loopback', ...(options.trustedProxies ?? [])],
    frameworkErrors: answerError,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    // A call that reaches a stopping server is still answered, in our own format.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers({
      [SERVER_TIME_HEADER]: services.clock.now(),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });
  // Stopping waits for connections, and one that is busy now would then be kept alive for a minute.
  api.addHook('preClose', (done) => {
    api.server.keepAliveTimeout = 1;
    done();
  });
  checkWithSchemas(api);
  answerErrors(api);

  // Any origin may call, because a call proves itself with a token and never with a cookie.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 7200,
  });
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });
  if (options.webAppFolder) await api.register(serveWebApp, { folder: options.webAppFolder });

  guardRoutes(api, services);
  await publishOpenApi(api);
  await addRoutes(api, services);
  return api;
}
