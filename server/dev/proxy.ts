import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import { createProxyServer } from 'httpxy';

import type { Config } from '../src/config';
import { StartupError } from '../src/startup-error';

const POLL_INTERVAL_MS = 200;

/** Has no timeout: after a startup error, the API's watcher waits for the developer to correct the source. */
async function waitForUrl(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

/** Requests the web app's script, which the bundler otherwise builds only when a browser first asks for it. */
export async function prefetchWebBundle(bundlerUrl: string): Promise<void> {
  await waitForUrl(`${bundlerUrl}/status`);
  const html = await (await fetch(`${bundlerUrl}/?platform=web`)).text();
  for (const path of html.match(/(?<=<script src=")[^"]+/g) ?? []) {
    await (await fetch(new URL(path, bundlerUrl))).body?.cancel();
  }
}

/**
 * Serves the API and the bundler from one origin, as production does, so that the session cookie works.
 * Requests wait for `readiness`, which resolves once both targets respond.
 */
export async function startProxy(
  { host, port }: Config,
  targets: { apiUrl: string; bundlerUrl: string },
): Promise<{ readiness: Promise<unknown> }> {
  const server = createServer();
  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
  });
  const readiness = Promise.all([
    waitForUrl(`${targets.apiUrl}/healthz`),
    waitForUrl(`${targets.bundlerUrl}/status`),
  ]);
  const proxy = createProxyServer();
  const getTarget = ({ url = '/' }: IncomingMessage): string =>
    isApiUrl(url) ? targets.apiUrl : targets.bundlerUrl;
  server.on('request', (request, response) => {
    readiness
      .then(() => proxy.web(request, response, { target: getTarget(request) }))
      .catch(() => response.destroy());
  });
  server.on('upgrade', (request, socket: Socket, head) => {
    socket.on('error', () => socket.destroy());
    readiness
      .then(() => proxy.ws(request, socket, { target: getTarget(request) }, head))
      .catch(() => socket.destroy());
  });
  return { readiness };
}
