import { expect, test, vi } from 'vitest';

import { addPushListeners } from './push';

const DATA = { type: 'query', refId: 'a', notificationId: 'b', path: '/classes/a?section=feedback' };

function createWorkerFixture({ isAppOpen = false } = {}) {
  const listeners = {};
  const client = { postMessage: vi.fn(), focus: vi.fn() };
  const scope = {
    addEventListener: (type, listener) => (listeners[type] = listener),
    registration: { showNotification: vi.fn() },
    clients: { matchAll: async () => (isAppOpen ? [client] : []), openWindow: vi.fn(async () => client) },
  };
  addPushListeners(scope);
  const dispatchEvent = (type, fields) =>
    new Promise((waitUntil) => listeners[type]({ ...fields, waitUntil }));
  return { scope, client, dispatchEvent };
}

test('shows a message under a tag, so that a repeated delivery replaces it', async () => {
  const { scope, dispatchEvent } = createWorkerFixture();
  await dispatchEvent('push', { data: { json: () => ({ title: 'Title', body: 'Body', data: DATA }) } });
  expect(scope.registration.showNotification.mock.calls).toEqual([
    ['Title', { body: 'Body', data: DATA, tag: 'b' }],
  ]);
});

test.each([true, false])('passes a tap to the app (isAppOpen: %s)', async (isAppOpen) => {
  const { scope, client, dispatchEvent } = createWorkerFixture({ isAppOpen });
  await dispatchEvent('notificationclick', { notification: { data: DATA, close: vi.fn() } });
  expect(scope.clients.openWindow.mock.calls).toEqual(isAppOpen ? [] : [[DATA.path]]);
  expect(client.focus).toHaveBeenCalledTimes(isAppOpen ? 1 : 0);
  expect(client.postMessage.mock.calls).toEqual([[{ tapData: DATA }]]);
});
