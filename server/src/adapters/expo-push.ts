import { setTimeout as sleep } from 'node:timers/promises';

import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';

import type { PushMessage, PushReport, PushSender, PushTicket } from '../dependencies';
import { mergePushReports } from './push-report';

// With requests of up to 100 messages, this rate keeps every second within Expo's limit of 600.
const MESSAGES_PER_SECOND = 500;
const MAX_QUEUE_DELAY_MS = 60_000;

function createErrorReport({ details }: ExpoPushErrorReceipt, address: string): Partial<PushReport> {
  // The receipt's `message` contains the token, so only its code is logged.
  return details?.error === 'DeviceNotRegistered'
    ? { endedAddresses: [address] }
    : { failures: [`Expo reported ${details?.error ?? 'an error without a code'}`] };
}

function createExpoMessages({ to, ...content }: PushMessage): ExpoPushMessage[] {
  return to.targets.flatMap((target) =>
    target.service === 'expo'
      ? { ...content, to: target.token, channelId: 'default', priority: 'high', sound: 'default' }
      : [],
  );
}

/** The message of a failed `fetch` is generic; its `cause` names the timeout or the network error. */
function describeError(error: unknown): string {
  return String(error instanceof Error && error.cause instanceof Error ? error.cause : error);
}

async function processChunks<Item>(
  items: Item[],
  chunkSize: number,
  processChunk: (chunk: Item[]) => Promise<Partial<PushReport>[]>,
): Promise<PushReport> {
  const reports = [];
  for (let index = 0; index < items.length; index += chunkSize)
    reports.push(...(await processChunk(items.slice(index, index + chunkSize))));
  return mergePushReports(reports);
}

export function createExpoPushSender(accessToken: string | undefined, timeoutMs: number): PushSender {
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });
  let nextSendAtMs = 0;

  async function sendChunk(messages: ExpoPushMessage[]): Promise<Partial<PushReport>[]> {
    const delayMs = Math.max(nextSendAtMs - performance.now(), 0);
    if (delayMs > MAX_QUEUE_DELAY_MS)
      return [{ failures: [`Expo queue delay exceeds ${MAX_QUEUE_DELAY_MS} ms`] }];
    nextSendAtMs = performance.now() + delayMs + (messages.length * 1000) / MESSAGES_PER_SECOND;
    await sleep(delayMs);
    try {
      return (await expo.sendPushNotificationsAsync(messages)).map((ticket, index) => {
        const address = String(messages[index]?.to);
        return ticket.status === 'ok'
          ? { pendingTickets: [{ id: ticket.id, address }] }
          : createErrorReport(ticket, address);
      });
    } catch (error) {
      return [{ failures: [`Expo send request: ${describeError(error)}`] }];
    }
  }

  async function checkChunk(tickets: PushTicket[]): Promise<Partial<PushReport>[]> {
    try {
      const receipts = await expo.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
      return tickets.map((ticket) => {
        const receipt = receipts[ticket.id];
        if (receipt === undefined) return { pendingTickets: [ticket] };
        return receipt.status === 'ok' ? {} : createErrorReport(receipt, ticket.address);
      });
    } catch (error) {
      return [{ failures: [`Expo receipt request: ${describeError(error)}`], pendingTickets: tickets }];
    }
  }

  return {
    sendMessages: (messages) =>
      processChunks(messages.flatMap(createExpoMessages), Expo.pushNotificationChunkSizeLimit, sendChunk),
    checkReceipts: (tickets) =>
      processChunks(tickets, Expo.pushNotificationReceiptChunkSizeLimit, checkChunk),
  };
}
