import { randomUUID } from 'node:crypto';

import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Config } from './config';
import type { Services } from './context';
import type { Dependencies } from './dependencies';
import { handlers } from './features/handlers';
import { registerAppVersionCheck } from './http/app-version';
import { createAuthenticator } from './http/authentication';
import { registerConnectionDraining } from './http/connection-draining';
import { sendErrorResponse } from './http/errors';
import { registerEventSocket } from './http/event-socket';
import { RequestLogController } from './http/request-log';
import { registerRoutes } from './http/routes';
import { registerSecurityHeaders } from './http/security-headers';
import { loadTlsOptions } from './http/tls';

const MAX_JSON_BODY_BYTES = 2 ** 20;
// Up to this size, a zlib stream costs the main thread more than the compression itself.
const MAX_SYNCHRONOUS_GZIP_BYTES = 64 * 2 ** 10;
// Enough to receive 20 MB at 50 kbit/s.
const REQUEST_TIMEOUT_MS = 3_600_000;

/** Creates the HTTP API without listening. */
export async function createServer(config: Config, dependencies: Dependencies): Promise<FastifyInstance> {
  const services: Services = { ...dependencies, config };
  // @fastify/websocket logs the URL of an upgrade request to another route as `path`.
  const loggerInstance: FastifyBaseLogger = services.logger.child(
    {},
    { serializers: { path: () => undefined } },
  );
  const server: FastifyInstance = Fastify({
    https: config.tls && (await loadTlsOptions(config.tls)),
    trustProxy: config.trustedProxies,
    loggerInstance,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendErrorResponse,
  });
  if (config.publicUrl.startsWith('https:') && !config.tls && !config.trustedProxies) {
    services.logger.warn(
      "TRUSTED_PROXIES is not set, so all users share the rate limits of the proxy's address",
    );
  }
  server.setErrorHandler(sendErrorResponse);
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  await registerSecurityHeaders(server, services);
  registerConnectionDraining(server);
  await server.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNCHRONOUS_GZIP_BYTES,
    zlibOptions: { level: 1 },
  });
  const authenticator = createAuthenticator(services);
  await registerEventSocket(server, services, authenticator);
  if (config.minimumAppVersion) registerAppVersionCheck(server, config.minimumAppVersion);
  await registerRoutes(server, services, authenticator, handlers);
  return server;
}
