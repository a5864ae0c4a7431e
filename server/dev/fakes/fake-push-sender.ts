import type { PushMessage, PushReport, PushSender } from '../../src/dependencies';

const EMPTY_REPORT: PushReport = { failures: [], endedAddresses: [], pendingTickets: [] };

/** Records push messages instead of sending them to a push service. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  constructor(private readonly printText?: (text: string) => void) {}

  sendMessages(messages: PushMessage[]): Promise<PushReport> {
    this.messages.push(...messages);
    for (const { title, body } of messages) this.printText?.(`[push] ${title}: ${body}`);
    return Promise.resolve(EMPTY_REPORT);
  }

  checkReceipts(): Promise<PushReport> {
    return Promise.resolve(EMPTY_REPORT);
  }
}
