import { type LiveEvent, WEBSOCKET_CLOSE_CODES } from '@lesson-tracker/domain/events';
import type { WebSocket } from 'ws';

import { isInAudience } from '../access';
import type { UserActor } from '../context';
import type { BusMessage } from '../dependencies';
import type { Authenticator } from './authentication';

interface Connection {
  socket: WebSocket;
  actor: UserActor;
  /** The last of the queued authorization checks. No event is delivered while it is set. */
  pendingAuthorization?: Promise<void>;
}

/** The sockets of this instance, indexed by user id and school id. */
export class SocketRegistry {
  private readonly connections = new Set<Connection>();
  private readonly connectionsById = new Map<string, Set<Connection>>();

  constructor(private readonly authenticator: Authenticator) {}

  addSocket(socket: WebSocket, actor: UserActor): void {
    const connection: Connection = { socket, actor };
    this.addConnection(connection);
    socket.once('close', () => this.removeConnection(connection));
    // Access may have ended between the handshake's check and this registration.
    this.queueAuthorization(connection, { type: 'subscribed' });
  }

  deliverMessage(message: BusMessage): void {
    if (message.kind === 'resync') {
      for (const connection of this.connections) this.queueAuthorization(connection, { type: 'resync' });
    } else if (message.kind === 'access_changed') {
      for (const connection of this.findConnections(message.userIds)) {
        this.queueAuthorization(connection, { type: 'account_changed' });
      }
    } else {
      const { audience, event } = message;
      const json = JSON.stringify(event);
      for (const connection of this.findConnections(
        'userIds' in audience ? audience.userIds : [audience.schoolId],
      )) {
        if (!connection.pendingAuthorization && isInAudience(connection.actor, audience))
          connection.socket.send(json);
      }
    }
  }

  /** Reloads the connection's actor and then sends `event`, on which the app refetches what it missed. */
  private queueAuthorization(connection: Connection, event: LiveEvent): void {
    const { socket } = connection;
    const authorization = Promise.resolve(connection.pendingAuthorization)
      .then(() => this.authenticator.loadActor(connection.actor.sessionId))
      .then((actor) => {
        if (socket.readyState !== socket.OPEN) return;
        const hasAccessEnded =
          actor === null || (connection.actor.membership !== null && actor.membership === null);
        if (hasAccessEnded) return socket.close(WEBSOCKET_CLOSE_CODES.sessionEnded);
        this.removeConnection(connection);
        connection.actor = actor;
        this.addConnection(connection);
        if (connection.pendingAuthorization === authorization) connection.pendingAuthorization = undefined;
        socket.send(JSON.stringify(event));
      })
      .catch(() => socket.close(WEBSOCKET_CLOSE_CODES.serviceRestart));
    connection.pendingAuthorization = authorization;
  }

  private findConnections(ids: string[]): Connection[] {
    return ids.flatMap((id) => [...(this.connectionsById.get(id) ?? [])]);
  }

  private addConnection(connection: Connection): void {
    this.connections.add(connection);
    for (const id of getIndexIds(connection.actor)) {
      this.connectionsById.set(id, (this.connectionsById.get(id) ?? new Set<Connection>()).add(connection));
    }
  }

  private removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    for (const id of getIndexIds(connection.actor)) {
      const indexedConnections = this.connectionsById.get(id);
      indexedConnections?.delete(connection);
      if (indexedConnections?.size === 0) this.connectionsById.delete(id);
    }
  }
}

function getIndexIds({ userId, membership }: UserActor): string[] {
  return membership === null ? [userId] : [userId, membership.schoolId];
}
