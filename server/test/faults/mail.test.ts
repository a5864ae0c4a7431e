import { readFile } from 'node:fs/promises';

import { describe, expect, onTestFinished, test } from 'vitest';

import { createCertificate } from '../support/certificate';
import { createUserFixture } from '../support/school-fixture';
import { startSmtpServer } from '../support/smtp-server';
import { createTestDeployment, waitUntil } from './fault-fixture';

const CREDENTIALS = { username: 'lessons@school.example', password: 'smtp-secret:/@#?%+ é' };

describe.each([
  ['TLS', { protocol: 'smtps:' }],
  // Any host other than loopback implies this parameter.
  ['STARTTLS', { search: 'requireTLS=true' }],
])('SMTP over %s', (_name, urlFields) => {
  async function requestResetCode({ trustsCertificate }) {
    const deployment = await createTestDeployment();
    const { TLS_CERTIFICATE_FILE, TLS_KEY_FILE } = (await createCertificate(deployment.directory)).settings;
    const logins = [];
    const smtpServer = await startSmtpServer({
      secure: urlFields.protocol === 'smtps:',
      cert: await readFile(TLS_CERTIFICATE_FILE),
      key: await readFile(TLS_KEY_FILE),
      disabledCommands: [],
      allowInsecureAuth: true,
      onAuth({ username, password }, { secure }, callback) {
        logins.push({ username, password, isEncrypted: secure });
        callback(null, { user: username });
      },
    });
    onTestFinished(smtpServer.close);
    const smtpUrl = Object.assign(new URL(smtpServer.url), urlFields, {
      username: encodeURIComponent(CREDENTIALS.username),
      password: encodeURIComponent(CREDENTIALS.password),
    });
    const instance = await deployment.startInstance({
      SMTP_URL: smtpUrl.href,
      NODE_EXTRA_CA_CERTS: trustsCertificate ? TLS_CERTIFICATE_FILE : undefined,
    });
    const { email, api } = await createUserFixture(instance);
    await api.requestPasswordReset({ body: { email } });
    return { email, logins, messages: smtpServer.messages, logEntries: instance.logEntries };
  }

  test('authenticates on the encrypted connection and sends the reset code', async () => {
    const { email, logins, messages } = await requestResetCode({ trustsCertificate: true });

    await waitUntil(() =>
      expect(messages).toMatchObject([
        { recipients: [email], source: expect.stringMatching(/Your code is \d{8}/) },
      ]),
    );
    expect(logins).toEqual([{ ...CREDENTIALS, isEncrypted: true }]);
  });

  test('sends nothing to a server with an untrusted certificate, and logs the cause without the password', async () => {
    const { logins, messages, logEntries } = await requestResetCode({ trustsCertificate: false });

    await waitUntil(() => expect(JSON.stringify(logEntries)).toContain('self-signed certificate'));
    expect({ logins, messages }).toEqual({ logins: [], messages: [] });
    expect(JSON.stringify(logEntries)).not.toContain('smtp-secret');
  });
});
