import { hash, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runProgram } from './deployment';

/** Creates a self-signed certificate for 127.0.0.1. Chromium trusts it by `publicKeyHash`. */
export async function createCertificate(directory) {
  const settings = {
    TLS_CERTIFICATE_FILE: join(directory, 'certificate.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
  };
  await runProgram('openssl', [
    ...'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1'.split(
      ' ',
    ),
    ...['-out', settings.TLS_CERTIFICATE_FILE, '-keyout', settings.TLS_KEY_FILE],
  ]);
  const { publicKey } = new X509Certificate(await readFile(settings.TLS_CERTIFICATE_FILE));
  return {
    settings,
    publicKeyHash: hash('sha256', publicKey.export({ type: 'spki', format: 'der' }), 'base64'),
  };
}
