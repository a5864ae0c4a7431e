import { DomainError } from '@lesson-tracker/domain/errors';
import { APP_VERSION_HEADER } from '@lesson-tracker/domain/routes/headers';
import type { FastifyInstance } from 'fastify';

/** Responds with 426 to a phone build older than `minimumVersion`. A request without a version passes. */
export function registerAppVersionCheck(server: FastifyInstance, minimumVersion: string): void {
  const collator = new Intl.Collator('en', { numeric: true });
  server.addHook('onRequest', ({ headers }, _reply, done) => {
    const version = headers[APP_VERSION_HEADER];
    const isOutdated = version && collator.compare(String(version), minimumVersion) < 0;
    done(isOutdated ? new DomainError('app_outdated') : undefined);
  });
}
