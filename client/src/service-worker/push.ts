/// <reference lib="webworker" />
import type { PushContent, PushData } from '@lesson-tracker/domain/schemas/notifications';

/** An open tab navigates by itself, which keeps its uploads running and its typed text. */
async function openApp({ clients }: ServiceWorkerGlobalScope, tapData: PushData): Promise<void> {
  const [openClient] = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  (openClient ?? (await clients.openWindow(tapData.path)))?.postMessage({ tapData });
  await openClient?.focus();
}

/** Shows each Web Push message, and passes a tap on it to the app. */
export function addPushListeners(scope: ServiceWorkerGlobalScope): void {
  scope.addEventListener('push', (event) => {
    if (event.data === null) return;
    const { title, body, data } = event.data.json() as PushContent;
    event.waitUntil(scope.registration.showNotification(title, { body, data, tag: data.notificationId }));
  });
  scope.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openApp(scope, event.notification.data as PushData));
  });
}
