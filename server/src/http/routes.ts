import { SERVER_TIME_HEADER } from '@lesson-tracker/domain/routes/headers';
import type { RouteDefinition } from '@lesson-tracker/domain/routes/route';
import { type RouteName, type Routes, routes } from '@lesson-tracker/domain/routes/table';
import type { FastifyInstance, FastifyRequest, RouteHandlerMethod } from 'fastify';

import { type Context, createContext, runTransaction, type Services, type UserActor } from '../context';
import { type Authenticator, requireAccessLevel } from './authentication';
import { createConditionalResponse } from './conditional-response';
import type { Handlers } from './handler';
import { runIdempotentWrite } from './idempotency';
import { parseInput } from './validation';

type UntypedHandler = (context: Context, input: object) => Promise<unknown>;

async function authorizeRequest(
  authenticator: Authenticator,
  { access }: RouteDefinition,
  request: FastifyRequest,
): Promise<UserActor | null> {
  return access === 'public'
    ? null
    : requireAccessLevel(await authenticator.authenticateRequest(request), access);
}

function createRouteHandler(
  services: Services,
  authenticator: Authenticator,
  route: RouteDefinition,
  handler: UntypedHandler,
): RouteHandlerMethod {
  const { access } = route;
  const isTransactional =
    route.method !== 'GET' && (access === 'member' || access === 'admin') && route.transactional !== false;

  return async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const actor = await authorizeRequest(authenticator, route, request);
    const input = {
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      request,
      reply,
    };
    const context = createContext(services, actor);
    if (route.responseMediaType !== undefined) reply.type(route.responseMediaType);
    const response = isTransactional
      ? await runTransaction(context, (writeContext) =>
          runIdempotentWrite(writeContext, request, () => handler(writeContext, input)),
        )
      : await handler(context, input);
    reply.header(SERVER_TIME_HEADER, services.clock.getNow().getTime());
    return route.method === 'GET' && route.response
      ? createConditionalResponse(reply, response)
      : (response ?? {});
  };
}

export async function registerRoutes(
  server: FastifyInstance,
  services: Services,
  authenticator: Authenticator,
  handlers: Handlers<Routes>,
): Promise<void> {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  // Many HTTP clients send Content-Type with every request, also with a DELETE that has no body.
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    void parseJson(request, text || '{}', done);
  });

  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const handler = createRouteHandler(
      services,
      authenticator,
      route,
      handlers[name as RouteName] as UntypedHandler,
    );
    const routeOptions = {
      method: route.method,
      url: route.path,
      bodyLimit: route.maxBodyBytes,
      // A large body is not read for a caller whom the handler would refuse.
      ...(route.maxBodyBytes !== undefined && {
        onRequest: (request: FastifyRequest) => authorizeRequest(authenticator, route, request),
      }),
      handler,
      ...(route.responseMediaType !== undefined && { compress: false as const }),
    };
    if (route.requestMediaType === undefined) {
      server.route(routeOptions);
      continue;
    }
    // Without a body parser, the handler reads `request.raw` as a stream.
    await server.register((scope, _options, done) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', (_request, _payload, finishParsing) => finishParsing(null));
      scope.route(routeOptions);
      done();
    });
  }
}
