import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import type { FastifyInstance } from 'fastify';

import { StartupError } from '../startup-error';
import { throwNotFound } from './errors';

const CONTENT_HASH_PATTERN = /[-.][0-9a-f]{32}[.@]/;

/** Serves the built web app. A page URL without a file gets index.html, where the app's router reads it. */
export async function registerWebApp(server: FastifyInstance, webAppDirectory: string): Promise<void> {
  if (!existsSync(join(webAppDirectory, 'index.html'))) {
    throw new StartupError(`${webAppDirectory} has no index.html; run "npm run build" first`);
  }
  await server.register(fastifyStatic, {
    root: webAppDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASH_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      request.method === 'GET' && !isApiUrl(request.url) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPageRequest ? reply.sendFile('index.html') : throwNotFound();
  });
}
