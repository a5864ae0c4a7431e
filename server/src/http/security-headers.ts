import { isApiUrl } from '@lesson-tracker/domain/routes/route';
import type { FastifyInstance } from 'fastify';

import type { Services } from '../context';
import { StartupError } from '../startup-error';

const HSTS_MAX_AGE_SECONDS = 365 * 24 * 3600;

/** Signs a URL, since the S3 SDK derives the host from the bucket's name, region and endpoint. */
async function getStorageOrigin({ fileStorage, clock }: Services): Promise<string> {
  const url = await fileStorage
    .createWriteUrl({ path: 'origin', sizeBytes: 1 }, clock.getNow())
    .catch((error: Error) => {
      throw new StartupError(`Cannot sign a URL for S3_BUCKET: ${String(error.cause)}`);
    });
  return new URL(url).origin;
}

function createContentSecurityPolicy(publicUrl: string, storageOrigin: string): string {
  return [
    "default-src 'self'",
    // React Native Web and the toasts create style elements at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${storageOrigin}`,
    // Safari before 15.4 does not match a WebSocket with 'self'.
    `connect-src 'self' ${publicUrl.replace(/^http/, 'ws')} ${storageOrigin}`,
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** API responses omit the headers that apply only to documents and workers. */
export async function registerSecurityHeaders(server: FastifyInstance, services: Services): Promise<void> {
  const { publicUrl } = services.config;
  const apiHeaders = {
    'x-content-type-options': 'nosniff',
    ...(publicUrl.startsWith('https:') && { 'strict-transport-security': `max-age=${HSTS_MAX_AGE_SECONDS}` }),
  };
  const documentHeaders = {
    ...apiHeaders,
    'content-security-policy': createContentSecurityPolicy(publicUrl, await getStorageOrigin(services)),
    'cross-origin-opener-policy': 'same-origin',
    'referrer-policy': 'same-origin',
  };
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(isApiUrl(request.routeOptions.url ?? '') ? apiHeaders : documentHeaders);
    done();
  });
}
