import type { Agent } from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';

import { type PushSubscription, type RequestOptions, sendNotification, WebPushError } from 'web-push';

import type { PushReport, PushSender } from '../dependencies';
import { mergePushReports } from './push-report';

const MESSAGE_LIFETIME_SECONDS = 3 * 86_400;
const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface WebPushOptions {
  vapidDetails: RequestOptions['vapidDetails'];
  agent: Agent;
  timeout: number;
}

/** Parses Retry-After, which is a number of seconds or a date. */
function getRetryDelayMs(retryAfter = ''): number {
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - Date.now();
  return Number.isNaN(delayMs) ? DEFAULT_RETRY_DELAY_MS : Math.max(delayMs, 0);
}

export function createWebPushSender(options: WebPushOptions): Pick<PushSender, 'sendMessages'> {
  async function sendMessage(
    subscription: PushSubscription,
    payload: string,
    attemptNumber = 1,
  ): Promise<Partial<PushReport>> {
    const { host } = new URL(subscription.endpoint);
    try {
      await sendNotification(subscription, payload, {
        ...options,
        TTL: MESSAGE_LIFETIME_SECONDS,
        urgency: 'high',
      });
      return {};
    } catch (error) {
      if (!(error instanceof WebPushError)) return { failures: [`Request to ${host}: ${String(error)}`] };
      const { statusCode, headers } = error;
      if (statusCode === 404 || statusCode === 410) return { endedAddresses: [subscription.endpoint] };
      const delayMs = getRetryDelayMs(headers['retry-after']);
      const isTransient = statusCode === 429 || statusCode === 503;
      if (!isTransient || attemptNumber === MAX_ATTEMPT_COUNT || delayMs > MAX_RETRY_DELAY_MS)
        return { failures: [`${host} responded with status ${statusCode}`] };
      await sleep(delayMs);
      return sendMessage(subscription, payload, attemptNumber + 1);
    }
  }

  return {
    async sendMessages(messages) {
      const reports = messages.flatMap(({ to, ...content }) =>
        to.targets
          .filter((target) => target.service === 'web')
          .map((target) => sendMessage(target, JSON.stringify(content))),
      );
      return mergePushReports(await Promise.all(reports));
    },
  };
}
