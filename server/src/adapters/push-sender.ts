import { Agent } from 'node:https';

import type { Config } from '../config';
import type { PushSender } from '../dependencies';
import { mergePushReports } from './push-report';

const REQUEST_TIMEOUT_MS = 15_000;
const MAX_SOCKETS_PER_HOST = 10;

type PushConfig = Pick<Config, 'expoPush' | 'webPush' | 'publicUrl'>;

interface ServiceSenders {
  expoSender: PushSender | null;
  webSender: Pick<PushSender, 'sendMessages'> | null;
}

interface TransportOptions {
  timeoutMs?: number;
  webPushAgent?: Agent;
}

/** A service's library is imported only when it is configured, since it adds to the server's memory. */
async function loadSenders(
  { expoPush, webPush, publicUrl }: PushConfig,
  {
    timeoutMs = REQUEST_TIMEOUT_MS,
    webPushAgent = new Agent({ maxSockets: MAX_SOCKETS_PER_HOST }),
  }: TransportOptions = {},
): Promise<ServiceSenders> {
  const expoSender =
    expoPush && (await import('./expo-push')).createExpoPushSender(expoPush.accessToken, timeoutMs);
  // A VAPID subject must be https, also when PUBLIC_URL is a loopback address.
  const subject = publicUrl.replace(/^http:/, 'https:');
  const webSender =
    webPush &&
    (await import('./web-push')).createWebPushSender({
      vapidDetails: { ...webPush, subject },
      agent: webPushAgent,
      timeout: timeoutMs,
    });
  return { expoSender, webSender };
}

/** Sends through the push services that `config` enables. */
export function createPushSender(config: PushConfig, options?: TransportOptions): PushSender {
  const serviceSenders = loadSenders(config, options);
  return {
    async sendMessages(messages) {
      const { expoSender, webSender } = await serviceSenders;
      const senders = [expoSender, webSender].filter((sender) => sender !== null);
      return mergePushReports(await Promise.all(senders.map((sender) => sender.sendMessages(messages))));
    },
    checkReceipts: async (tickets) =>
      (await serviceSenders).expoSender?.checkReceipts(tickets) ?? mergePushReports([]),
  };
}
