import { type Config, isLoopbackHost } from '../config';
import type { Mailer } from '../dependencies';

// With nodemailer's defaults, an unresponsive server would occupy a job worker for up to 10 minutes.
const DEFAULT_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 20_000,
};

/** Adds nodemailer's options to `smtpUrl`. Its own parameters can change a timeout, but not disable TLS. */
export function createConnectionUrl(smtpUrl: string): URL {
  const url = new URL(smtpUrl);
  const { searchParams } = url;
  for (const [name, timeoutMs] of Object.entries(DEFAULT_TIMEOUTS_MS)) {
    if (!searchParams.has(name)) searchParams.set(name, String(timeoutMs));
  }
  const requiresTls = !isLoopbackHost(url.hostname) || searchParams.get('requireTLS') === 'true';
  searchParams.set('requireTLS', String(requiresTls));
  // A local relay usually offers STARTTLS with a self-signed certificate, which would fail validation.
  searchParams.set('ignoreTLS', String(!requiresTls));
  return url;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: Pick<Config, 'smtpUrl' | 'mailFrom'>): Mailer {
  const connectionUrl = createConnectionUrl(smtpUrl).href;
  return {
    async sendMail({ to, subject, text }) {
      // Mail is rare, so nodemailer is not loaded into an instance that sends none.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport(connectionUrl, { from: mailFrom });
      // As an object, `to` is one mailbox; a string is parsed as a list with groups and comments.
      await transport.sendMail({ to: { name: '', address: to }, subject, text });
    },
  };
}
