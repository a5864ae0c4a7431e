import { APP_VERSION_HEADER } from '@lesson-tracker/domain/routes/headers';
import { afterAll, expect, test } from 'vitest';
import { WebSocket } from 'ws';

import { findFreePort } from '../../dev/free-port';
import { createHttpClient } from '../../dev/http-client';
import { parseConfig } from '../../src/config';
import { createDeployment } from '../support/deployment';
import { TEST_PASSWORD } from '../support/school-fixture';
import { waitUntil } from './fault-fixture';

const PUBLIC_URL = 'https://lessons.school.example';
const deployment = await createDeployment();
afterAll(() => deployment.close());
const metricsPort = await findFreePort();
const [proxiedInstance, directInstance] = await Promise.all([
  deployment.startInstance({
    PUBLIC_URL,
    TRUSTED_PROXIES: '127.0.0.0/8, ::1',
    METRICS_PORT: metricsPort,
    MINIMUM_APP_VERSION: '1.10.0',
  }),
  deployment.startInstance(),
]);

function signUp({ url }, headers) {
  return fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ email: `${crypto.randomUUID()}@school.example`, password: TEST_PASSWORD }),
  });
}

test('behind a proxy, responses have HSTS, a Secure cookie and a content security policy', async () => {
  const page = await fetch(`${proxiedInstance.url}/schedule`);
  const { headers } = await signUp(proxiedInstance, { origin: PUBLIC_URL });

  expect(page.headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
  expect(headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(headers.get('set-cookie')).toContain('; Secure');
});

test('rate limits use X-Forwarded-For only from a trusted proxy, and only the address that it added', async () => {
  async function countAddresses(instance) {
    await deployment.runSql('delete from rate_counters');
    for (const addresses of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.2']) {
      await signUp(instance, { 'x-forwarded-for': addresses });
    }
    return (await deployment.runSql('select from rate_counters')).length;
  }
  expect(await countAddresses(proxiedInstance)).toBe(2);
  expect(await countAddresses(directInstance)).toBe(1);
});

test('each request has one log entry, with its id and without its URL', async () => {
  const { url, logEntries } = directInstance;
  const socket = new WebSocket(`${url}/api/storage?token=secret`).on('error', () => undefined);
  await new Promise((resolve) => socket.once('close', resolve));
  for (const [path, expected] of [
    ['/api/classes/secret?text=secret', { status: 401, route: '/api/classes/:id' }],
    ['/api/secret?text=secret', { status: 404 }],
    ['/join?code=secret', { status: 200 }],
  ]) {
    const response = await fetch(url + path);
    await response.arrayBuffer();
    await waitUntil(() =>
      expect(
        logEntries.filter(({ requestId }) => requestId === response.headers.get('x-request-id')),
      ).toMatchObject([{ method: 'GET', durationMs: expect.any(Number), ...expected }]),
    );
  }
  expect(JSON.stringify(logEntries)).not.toContain('secret');
});

test('metrics are served only on their own port', async () => {
  await fetch(`${proxiedInstance.url}/api/classes/1`);
  expect(await (await fetch(`${proxiedInstance.url}/metrics`)).text()).not.toContain('http_request_duration');

  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain(
    'http_request_duration_seconds_count{method="GET",route="/api/classes/:id",status="401"} 1',
  );
  expect(metrics).toContain('queued_jobs{state="failed"} 0');
  expect(metrics).toContain('websocket_connections{state="open"} 0');
});

test('only a phone build below MINIMUM_APP_VERSION gets 426', async () => {
  const api = createHttpClient(proxiedInstance.url);
  const getAccount = (version) =>
    api.getAccount({}, { headers: version && { [APP_VERSION_HEADER]: version } });

  await expect(getAccount('1.9.12')).rejects.toMatchObject({ status: 426, code: 'app_outdated' });
  for (const version of ['1.10.0', '1.10.1', '2.0.0', undefined]) {
    await expect(getAccount(version)).rejects.toMatchObject({ status: 401 });
  }
});

test.each([
  [{ TLS_CERTIFICATE_FILE: 'certificate.pem' }, 'TLS_KEY_FILE is not set'],
  [{ TLS_KEY_FILE: 'key.pem' }, 'TLS_CERTIFICATE_FILE is not set'],
  [
    { TLS_CERTIFICATE_FILE: 'a.pem', TLS_KEY_FILE: 'b.pem', PUBLIC_URL: 'http://localhost' },
    'PUBLIC_URL is invalid',
  ],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES is invalid'],
  [{ TRUSTED_PROXIES: '0.0.0.0/0' }, 'TRUSTED_PROXIES is invalid'],
  [{ DATABASE_POOL_SIZE: '1' }, 'DATABASE_POOL_SIZE is invalid'],
  [{ MINIMUM_APP_VERSION: 'latest' }, 'MINIMUM_APP_VERSION is invalid'],
])('the settings %o are refused', (settings, message) => {
  const validSettings = {
    ...deployment.settings,
    PUBLIC_URL,
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'a@b.example',
  };
  expect(() => parseConfig({ ...validSettings, ...settings })).toThrow(message);
});

test('an unreadable certificate stops the start with one line', async () => {
  const settings = { PUBLIC_URL, TLS_CERTIFICATE_FILE: 'missing.pem', TLS_KEY_FILE: 'missing.pem' };
  await expect(deployment.startInstance(settings)).rejects.toThrow(
    /^Cannot use TLS_CERTIFICATE_FILE.*missing\.pem'$/,
  );
});
