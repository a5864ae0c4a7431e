import type { Readable } from 'node:stream';

import type {
  ParsedRouteInput,
  RouteDefinition,
  RouteResponse,
  RouteTable,
} from '@lesson-tracker/domain/routes/route';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Context, MemberActor, UserActor } from '../context';

interface ActorsByAccessLevel {
  public: null;
  user: UserActor;
  member: MemberActor;
  admin: MemberActor;
}

/** For the few handlers that use HTTP itself: a cookie, the client address, a byte stream or its headers. */
interface HttpExchange {
  request: FastifyRequest;
  reply: FastifyReply;
}

type HandlerResult<Route> = Route extends { responseMediaType: string }
  ? Promise<Readable | Buffer | string>
  : Route extends { response: unknown }
    ? Promise<RouteResponse<Route>>
    : Promise<void>;

export type Handler<Route extends RouteDefinition> = (
  context: Context<ActorsByAccessLevel[Route['access']]>,
  input: ParsedRouteInput<Route> & HttpExchange,
) => HandlerResult<Route>;

export type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };
