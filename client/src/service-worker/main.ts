/// <reference lib="webworker" />
import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import { cacheNames, clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, getCacheKeyForURL, precache } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { addPushListeners } from './push';

declare const self: ServiceWorkerGlobalScope;

const PAGE_URL = '/index.html';
const PAGE_HEADERS_MAX_AGE_MS = 60 * 60_000;
const CHUNK_URL_PATTERN = /\/_expo\/static\//;
const RETAINED_CHUNKS_CACHE = 'retained-chunks';

/** Activation deletes the previous release from the precache, while its open tabs still load its chunks. */
async function retainChunks(): Promise<void> {
  const source = await caches.open(cacheNames.precache);
  const destination = await caches.open(RETAINED_CHUNKS_CACHE);
  for (const request of await source.keys()) {
    if (!CHUNK_URL_PATTERN.test(request.url) || getCacheKeyForURL(request.url) !== undefined) continue;
    const response = await source.match(request);
    if (response) await destination.put(request, response);
  }
}

async function deleteUnusedChunks(): Promise<void> {
  if ((await self.clients.matchAll()).length === 0) await caches.delete(RETAINED_CHUNKS_CACHE);
}

/** The page's content security policy depends on the server's settings, which can change without a release. */
async function refreshPageHeaders(): Promise<void> {
  const cache = await caches.open(cacheNames.precache);
  const cacheKey = getCacheKeyForURL(PAGE_URL) ?? PAGE_URL;
  const cachedPage = await cache.match(cacheKey);
  const ageMs = Date.now() - Date.parse(cachedPage?.headers.get('date') ?? '');
  if (Math.abs(ageMs) < PAGE_HEADERS_MAX_AGE_MS) return;
  const currentPage = await fetch(PAGE_URL);
  if ((await cachedPage?.text()) === (await currentPage.clone().text()))
    await cache.put(cacheKey, currentPage);
}

precache(self.__WB_MANIFEST);
const servePage = createHandlerBoundToURL(PAGE_URL);

// The first route that matches handles a request. None matches an API URL.
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && !isApiUrl(url.pathname),
  (options) => {
    options.event.waitUntil(Promise.allSettled([deleteUnusedChunks(), refreshPageHeaders()]));
    return servePage(options);
  },
);
addRoute();
registerRoute(CHUNK_URL_PATTERN, async ({ request }) => (await caches.match(request)) ?? fetch(request));

self.addEventListener('install', (event) => event.waitUntil(retainChunks().then(() => self.skipWaiting())));
clientsClaim();
addPushListeners(self);
