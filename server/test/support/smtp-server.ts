import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a real SMTP server on loopback, by default without TLS. It refuses the next `refusalCount` connections with 421. */
export async function startSmtpServer(options = {}) {
  const state = { messages: [], refusalCount: 0 };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (state.refusalCount === 0) return callback();
      state.refusalCount--;
      callback(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      state.messages.push({ from: envelope.mailFrom.address, recipients, source: await text(stream) });
      callback();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // A client that refuses the certificate, or is killed, causes an error event.
  server.on('error', () => undefined);
  return Object.assign(state, {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
