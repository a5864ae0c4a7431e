import type { Mailer, MailMessage } from '../../src/dependencies';

/** Records mail instead of sending it. */
export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  constructor(private readonly printText?: (text: string) => void) {}

  sendMail(message: MailMessage): Promise<void> {
    this.messages.push(message);
    this.printText?.(`[mail] To: ${message.to}\n[mail] Subject: ${message.subject}\n${message.text}`);
    return Promise.resolve();
  }
}
