import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 20_000;

/**
 * Node closes only the connections that are idle when shutdown starts. This closes each of the others after
 * its response instead of after its keep-alive timeout, and all of them after DRAIN_TIMEOUT_MS.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  server.addHook('preClose', (done) => {
    const idleTimer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    const drainTimer = setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    server.server.once('close', () => {
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    });
    done();
  });
}
