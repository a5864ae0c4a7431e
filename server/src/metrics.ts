import { once } from 'node:events';
import { createServer } from 'node:http';

import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Config } from './config';
import { StartupError } from './startup-error';

const JOB_COUNT_QUERY = `
  select count(*) filter (where locked_at is not null) as running,
    count(*) filter (where locked_at is null and attempts < max_attempts and run_at <= now()) as due,
    count(*) filter (where locked_at is null and attempts >= max_attempts) as failed
  from graphile_worker.jobs`;

type CountsByState = Record<string, number>;

function createStateGauge(
  name: string,
  help: string,
  getCounts: () => CountsByState | Promise<CountsByState>,
): Gauge {
  return new Gauge({
    name,
    help,
    labelNames: ['state'],
    registers: [],
    async collect() {
      const counts = await getCounts();
      this.reset();
      for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
    },
  });
}

function createRegistry(server: FastifyInstance, pool: pg.Pool): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const gauges = [
    createStateGauge('websocket_connections', 'Live event sockets of this instance', () => ({
      open: server.websocketServer.clients.size,
    })),
    createStateGauge('database_pool_clients', 'Pooled connections, and callers waiting for one', () => ({
      active: pool.totalCount - pool.idleCount,
      idle: pool.idleCount,
      waiting: pool.waitingCount,
    })),
    // The other metrics stay available during a database outage.
    createStateGauge('queued_jobs', 'Jobs of all instances', () =>
      pool.query<CountsByState>(JOB_COUNT_QUERY).then(
        ({ rows: [counts = {}] }) => counts,
        () => ({}),
      ),
    ),
  ];
  for (const gauge of gauges) registry.registerMetric(gauge);

  const requestDurations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Request durations by route pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  server.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requestDurations.observe(
      { method, route: routeOptions.url ?? '', status: statusCode },
      elapsedTime / 1000,
    );
    done();
  });
  return registry;
}

/** Serves Prometheus metrics on a listener of their own, which the public port cannot reach, until `server` closes. */
export async function serveMetrics(
  server: FastifyInstance,
  pool: pg.Pool,
  { host, port }: NonNullable<Config['metrics']>,
): Promise<void> {
  const registry = createRegistry(server, pool);
  const metricsServer = createServer((_request, response) => {
    registry.metrics().then(
      (text) => response.setHeader('content-type', registry.contentType).end(text),
      (error: unknown) => response.writeHead(500).end(String(error)),
    );
  });
  await once(metricsServer.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(
      `Cannot listen on METRICS_HOST ${host} and METRICS_PORT ${port}: ${error.message}`,
    );
  });
  server.addHook('onClose', (_server, done) => {
    metricsServer.close().closeAllConnections();
    done();
  });
}
