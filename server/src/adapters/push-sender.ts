import { Agent } from 'node:https';

import type { Config } from '../config';
import type { PushSender } from '../dependencies';
import { createExpoPushSender } from './expo-push';
import { mergePushReports } from './push-report';
import { createWebPushSender } from './web-push';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_SOCKETS_PER_HOST = 10;

interface TransportOptions {
  timeoutMs?: number;
  webPushAgent?: Agent;
}

/** Sends through the push services that `config` enables. */
export function createPushSender(
  { expoPush, webPush, publicUrl }: Pick<Config, 'expoPush' | 'webPush' | 'publicUrl'>,
  {
    timeoutMs = REQUEST_TIMEOUT_MS,
    webPushAgent = new Agent({ maxSockets: MAX_SOCKETS_PER_HOST }),
  }: TransportOptions = {},
): PushSender {
  const expoSender = expoPush && createExpoPushSender(expoPush.accessToken, timeoutMs);
  // A VAPID subject must be https, also when PUBLIC_URL is a loopback address.
  const subject = publicUrl.replace(/^http:/, 'https:');
  const webSender =
    webPush &&
    createWebPushSender({ vapidDetails: { ...webPush, subject }, agent: webPushAgent, timeout: timeoutMs });
  const senders = [expoSender, webSender].filter((sender) => sender !== null);
  return {
    sendMessages: async (messages) =>
      mergePushReports(await Promise.all(senders.map((sender) => sender.sendMessages(messages)))),
    checkReceipts: async (tickets) => (await expoSender?.checkReceipts(tickets)) ?? mergePushReports([]),
  };
}
