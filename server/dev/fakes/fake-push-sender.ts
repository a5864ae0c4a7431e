import type { PushMessage, PushSender } from '../../src/dependencies';

/** Records push messages instead of sending them. */
export class FakePushSender implements PushSender {
  readonly messages: PushMessage[] = [];

  constructor(private readonly printText?: (text: string) => void) {}

  sendMessages(messages: PushMessage[]): Promise<void> {
    this.messages.push(...messages);
    for (const { title, body } of messages) this.printText?.(`[push] ${title}: ${body}`);
    return Promise.resolve();
  }
}
