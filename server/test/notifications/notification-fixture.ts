import { createECDH, randomBytes, randomUUID } from 'node:crypto';

import { generateVAPIDKeys } from 'web-push';

export const VAPID_KEYS = generateVAPIDKeys();

export const PUSH_ENVIRONMENT = {
  EXPO_PUSH_ENABLED: 'true',
  VAPID_PUBLIC_KEY: VAPID_KEYS.publicKey,
  VAPID_PRIVATE_KEY: VAPID_KEYS.privateKey,
};

export function createExpoTarget() {
  return { service: 'expo', token: `ExponentPushToken[${randomUUID()}]` };
}

export function createWebTarget(endpoint, keyPair = createECDH('prime256v1')) {
  const keys = { p256dh: keyPair.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  return { service: 'web', endpoint, keys };
}

/** Returns the member's notifications of `type`, newest first. */
export async function listNotifications(member, type) {
  const { items } = await member.api.listNotifications({ query: { limit: 500 } });
  return items.filter((item) => item.type === type);
}

export function listPushMessages(server, { userId }) {
  return server.pushSender.messages.filter(({ to }) => to.userId === userId);
}
