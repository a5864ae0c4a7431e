import { createTransport } from 'nodemailer';

import { type Config, isLoopbackHost } from '../config';
import type { Mailer } from '../dependencies';

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const url = new URL(smtpUrl);
  if (!isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport(url.href, { from: mailFrom });
  return {
    async sendMail(message) {
      await transport.sendMail(message);
    },
  };
}
