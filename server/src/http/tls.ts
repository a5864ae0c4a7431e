import { readFile } from 'node:fs/promises';
import { createSecureContext, type SecureContextOptions } from 'node:tls';

import type { Config } from '../config';
import { StartupError } from '../startup-error';

/** Reads the PEM files and checks that the key belongs to the certificate. */
export async function loadTlsOptions({
  certificateFile,
  keyFile,
}: NonNullable<Config['tls']>): Promise<SecureContextOptions> {
  try {
    const options = { cert: await readFile(certificateFile), key: await readFile(keyFile) };
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new StartupError(`Cannot use TLS_CERTIFICATE_FILE and TLS_KEY_FILE: ${(error as Error).message}`);
  }
}
