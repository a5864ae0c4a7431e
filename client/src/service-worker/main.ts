/// <reference lib="webworker" />
import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import { cacheNames, clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, getCacheKeyForURL, precache } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';

import { addPushListeners } from './push';

declare const self: ServiceWorkerGlobalScope;

const PAGE_URL = '/index.html';
const PAGE_HEADERS_MAX_AGE_MS = 60 * 60_000;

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
    options.event.waitUntil(refreshPageHeaders().catch(() => undefined));
    return servePage(options);
  },
);
addRoute();

self.addEventListener('install', (event) => event.waitUntil(self.skipWaiting()));
clientsClaim();
addPushListeners(self);
