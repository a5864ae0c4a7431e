import fastifyCompress from '@fastify/compress';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyRequest } from 'fastify';

import type { Config } from './config';
import type { Services } from './context';
import type { Dependencies } from './dependencies';
import { handlers } from './features/handlers';
import { createAuthenticator } from './http/authentication';
import { sendErrorResponse } from './http/errors';
import { registerEventSocket } from './http/event-socket';
import { registerRoutes } from './http/routes';

const MAX_JSON_BODY_BYTES = 2 ** 20;

/** Omits the query string, which holds URL signatures and users' search text. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Creates the HTTP API without listening. */
export async function createServer(config: Config, dependencies: Dependencies): Promise<FastifyInstance> {
  const services: Services = { ...dependencies, config };
  const loggerInstance: FastifyBaseLogger = services.logger.child(
    {},
    { serializers: { req: serializeRequest } },
  );
  const server = Fastify({
    loggerInstance,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendErrorResponse,
  });
  const authenticator = createAuthenticator(services);
  server.setErrorHandler(sendErrorResponse);
  await server.register(fastifyCompress, {
    encodings: ['gzip'],
    globalDecompression: false,
    zlibOptions: { level: 1 },
  });
  await registerEventSocket(server, services, authenticator);
  await registerRoutes(server, services, authenticator, handlers);
  return server;
}
