import fastifyWebsocket from '@fastify/websocket';
import { HEARTBEAT_INTERVAL_MS, type LiveEvent, WEBSOCKET_CLOSE_CODES } from '@lesson-tracker/domain/events';
import { eventsRoute } from '@lesson-tracker/domain/routes/system';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';

import type { Services, UserActor } from '../context';
import type { Authenticator } from './authentication';
import { SocketRegistry } from './socket-registry';

// Clients send no messages.
const MAX_INCOMING_MESSAGE_BYTES = 1024;
const CLOSE_HANDSHAKE_TIMEOUT_MS = 2000;
const HEARTBEAT_JSON = JSON.stringify({ type: 'heartbeat' } satisfies LiveEvent);

/** Terminates `socket` when it misses a pong. Scripts cannot observe pings, so it also gets a message. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    socket.send(HEARTBEAT_JSON);
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

export async function registerEventSocket(
  server: FastifyInstance,
  services: Services,
  authenticator: Authenticator,
): Promise<void> {
  const registry = new SocketRegistry(authenticator);
  services.eventBus.addListener((message) => registry.deliverMessage(message));

  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_INCOMING_MESSAGE_BYTES },
    preClose(done) {
      const { clients } = server.websocketServer;
      for (const socket of clients) socket.close(WEBSOCKET_CLOSE_CODES.serviceRestart);
      // A phone that has lost its connection never completes the handshake.
      setTimeout(() => clients.forEach((socket) => socket.terminate()), CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
      server.websocketServer.close();
      done();
    },
  });
  server.decorateRequest('socketActor', null);
  server.get(
    eventsRoute.path,
    {
      websocket: true,
      preValidation: async (request) =>
        request.setDecorator('socketActor', await authenticator.authenticateRequest(request)),
    },
    (socket, request) => {
      startHeartbeat(socket);
      registry.addSocket(socket, request.getDecorator<UserActor>('socketActor'));
    },
  );
}
