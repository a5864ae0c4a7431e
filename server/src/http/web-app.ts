import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import type { FastifyInstance } from 'fastify';

import { StartupError } from '../startup-error';
import { throwNotFound } from './errors';

const CONTENT_HASH_PATTERN = /[-.][0-9a-f]{32}[.@]/;
const IMAGE_PATTERN = /\.(png|svg)$/;

function getCacheControl(path: string): string {
  if (CONTENT_HASH_PATTERN.test(path)) return 'public, max-age=31536000, immutable';
  // Chromium would revalidate the favicon at each change of the page's URL.
  return IMAGE_PATTERN.test(path) ? 'public, max-age=86400' : 'no-cache';
}

/** Serves the built web app. A page URL without a file gets index.html, where the app's router reads it. */
export async function registerWebApp(server: FastifyInstance, webAppDirectory: string): Promise<void> {
  if (!existsSync(join(webAppDirectory, 'index.html'))) {
    throw new StartupError(`${webAppDirectory} has no index.html; run "npm run build" first`);
  }
  await server.register(fastifyStatic, {
    root: webAppDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) => void reply.header('cache-control', getCacheControl(path)),
  });
  server.setNotFoundHandler((request, reply) => {
    const isPageRequest =
      request.method === 'GET' && !isApiUrl(request.url) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPageRequest ? reply.sendFile('index.html') : throwNotFound();
  });
}
