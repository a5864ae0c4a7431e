import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import type { BusMessage, EventBus } from '../dependencies';

const CHANNEL = 'live_events';
const FLUSH_DELAY_MS = 10;
const RETRY_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 5000;
// PostgreSQL's limit is 8,000 bytes; the remainder is for the envelope.
const MAX_BATCH_BYTES = 7800;
const RESYNC_JSON = JSON.stringify({ kind: 'resync' } satisfies BusMessage);

/** Packs serialized messages into NOTIFY payloads. A message over the size limit becomes `resync`. */
function createPayloads(instanceId: string, serializedMessages: string[]): string[] {
  const batches: string[][] = [];
  let batchBytes = Infinity;
  for (const serializedMessage of serializedMessages) {
    const json = Buffer.byteLength(serializedMessage) < MAX_BATCH_BYTES ? serializedMessage : RESYNC_JSON;
    const messageBytes = Buffer.byteLength(json) + 1;
    if (batchBytes + messageBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(json);
    batchBytes += messageBytes;
  }
  return batches.map((batch) => `${instanceId}[${batch.join(',')}]`);
}

/**
 * Delivers a message to this instance's listeners at once, and to other instances through a batched
 * NOTIFY. NOTIFY stays outside write transactions because it serializes their commits.
 */
export async function createPostgresEventBus(
  pool: pg.Pool,
  databaseUrl: string,
  logger: Logger,
): Promise<EventBus & { close(): Promise<void> }> {
  const instanceId = randomUUID();
  const listeners: ((message: BusMessage) => void)[] = [];
  let pendingMessages: string[] = [];
  let activeFlush: Promise<void> | undefined;
  let listenerClient: pg.Client | undefined;
  let isClosed = false;

  function deliverMessage(message: BusMessage): void {
    for (const listener of listeners) listener(message);
  }

  async function flushMessages(): Promise<void> {
    while (pendingMessages.length > 0) {
      await sleep(FLUSH_DELAY_MS);
      const payloads = createPayloads(instanceId, pendingMessages.splice(0));
      try {
        await pool.query('select pg_notify($1, payload) from unnest($2::text[]) payload', [
          CHANNEL,
          payloads,
        ]);
      } catch (error) {
        logger.warn(`NOTIFY ${CHANNEL} failed: ${String(error)}`);
        if (isClosed) break;
        await sleep(RETRY_DELAY_MS);
        pendingMessages = [RESYNC_JSON];
      }
    }
    activeFlush = undefined;
  }

  async function connectListener(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    });
    listenerClient = client;
    client.on('error', (error) => logger.warn(`LISTEN connection failed: ${error.message}`));
    client.on('notification', ({ payload }) => {
      if (payload === undefined || payload.startsWith(instanceId)) return;
      (JSON.parse(payload.slice(instanceId.length)) as BusMessage[]).forEach(deliverMessage);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    // A half-open connection delivers neither a notification nor an error; only a query reveals it.
    const probeTimer = setTimeout(() => {
      void client.query('select').then(
        () => probeTimer.refresh(),
        (error: Error) => client.connection.stream.destroy(error),
      );
    }, PROBE_INTERVAL_MS);
    client.once('end', () => {
      clearTimeout(probeTimer);
      void reconnectListener();
    });
  }

  async function reconnectListener(): Promise<void> {
    while (!isClosed) {
      try {
        await connectListener();
        deliverMessage({ kind: 'resync' });
        return;
      } catch {
        await listenerClient?.end();
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  await connectListener();
  return {
    publishMessage(message) {
      deliverMessage(message);
      pendingMessages.push(JSON.stringify(message));
      activeFlush ??= flushMessages();
    },
    addListener: (listener) => listeners.push(listener),
    async close() {
      isClosed = true;
      await activeFlush;
      await listenerClient?.end();
    },
  };
}
