import { accessSync, constants, existsSync } from 'node:fs';
import { join } from 'node:path';

import * as z from 'zod';

import { PROJECT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { StartupError } from './startup-error';

export function isLoopbackHost(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/.test(hostname);
}

const secureOriginSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL', abort: true })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || isLoopbackHost(url.hostname),
    'expected https unless the host is loopback',
  )
  .refine((url) => url.href === `${url.origin}/`, 'expected an origin without a path')
  .transform((url) => url.origin);

const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, { error: 'expected a postgres:// URL', abort: true })
  // For a Unix socket, PostgreSQL allows a user without a host, which the URL standard does not.
  .refine(
    (text) => URL.canParse(text.replace('@/', '@localhost/')),
    'expected a valid URL with a percent-encoded password',
  );

const portSchema = z.coerce.number('expected a port number from 1 to 65535').int().min(1).max(65_535);

const subnetSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const subnetListSchema = z
  .string()
  .transform((text) => text.split(',').map((subnet) => subnet.trim()))
  .refine(
    (subnets) => subnets.every((subnet) => subnetSchema.safeParse(subnet).success && !subnet.endsWith('/0')),
    'expected comma-separated IP addresses or CIDR subnets other than /0',
  );

const environmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number('expected an integer of at least 5').int().min(5).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    PUBLIC_URL: secureOriginSchema,
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: subnetListSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    MINIMUM_APP_VERSION: z
      .string()
      .regex(/^\d+\.\d+\.\d+$/, 'expected a version such as 1.2.0')
      .optional(),
    SIGNING_SECRET: z.string().min(32, 'expected at least 32 characters'),
    STORAGE_DIRECTORY: z.string().default(''),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ENDPOINT: secureOriginSchema.optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    SCHOOL_STORAGE_QUOTA_GB: z.coerce.number('expected a positive number').positive().default(1000),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
    FEATURE_FLAGS_FILE: z.string().default(join(SERVER_DIRECTORY, 'feature-flags.json')),
    EXPO_PUSH_ENABLED: z.stringbool().default(false),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    VAPID_PUBLIC_KEY: z
      .string()
      .regex(/^[\w-]{87}$/, 'expected 65 bytes in base64url')
      .optional(),
    VAPID_PRIVATE_KEY: z
      .string()
      .regex(/^[\w-]{43}$/, 'expected 32 bytes in base64url')
      .optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine(
    (settings) => (settings.VAPID_PUBLIC_KEY === undefined) === (settings.VAPID_PRIVATE_KEY === undefined),
    {
      path: ['VAPID_PRIVATE_KEY'],
      error: 'expected together with VAPID_PUBLIC_KEY',
    },
  )
  .refine((settings) => settings.STORAGE_DIRECTORY || settings.S3_BUCKET, {
    path: ['STORAGE_DIRECTORY'],
    when: () => true,
  })
  .refine((settings) => !settings.S3_ACCESS_KEY_ID === !settings.S3_SECRET_ACCESS_KEY, {
    path: ['S3_SECRET_ACCESS_KEY'],
    error: 'expected together with S3_ACCESS_KEY_ID',
  })
  .refine((settings) => settings.TLS_KEY_FILE || !settings.TLS_CERTIFICATE_FILE, { path: ['TLS_KEY_FILE'] })
  .refine((settings) => settings.TLS_CERTIFICATE_FILE || !settings.TLS_KEY_FILE, {
    path: ['TLS_CERTIFICATE_FILE'],
  })
  .refine((settings) => !settings.TLS_CERTIFICATE_FILE || String(settings.PUBLIC_URL).startsWith('https:'), {
    path: ['PUBLIC_URL'],
    error: 'expected https together with TLS_CERTIFICATE_FILE',
  })
  .transform((settings) => ({
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    tls:
      settings.TLS_CERTIFICATE_FILE && settings.TLS_KEY_FILE
        ? { certificateFile: settings.TLS_CERTIFICATE_FILE, keyFile: settings.TLS_KEY_FILE }
        : null,
    trustedProxies: settings.TRUSTED_PROXIES,
    metrics: settings.METRICS_PORT ? { host: settings.METRICS_HOST, port: settings.METRICS_PORT } : null,
    minimumAppVersion: settings.MINIMUM_APP_VERSION,
    signingSecret: settings.SIGNING_SECRET,
    storage: settings.S3_BUCKET
      ? {
          kind: 's3' as const,
          bucket: settings.S3_BUCKET,
          clientOptions: {
            region: settings.S3_REGION,
            endpoint: settings.S3_ENDPOINT,
            forcePathStyle: settings.S3_ENDPOINT !== undefined,
            credentials:
              settings.S3_ACCESS_KEY_ID && settings.S3_SECRET_ACCESS_KEY
                ? { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY }
                : undefined,
          },
        }
      : { kind: 'disk' as const, directory: settings.STORAGE_DIRECTORY },
    schoolStorageQuotaBytes: settings.SCHOOL_STORAGE_QUOTA_GB * 2 ** 30,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    featureFlagsFile: settings.FEATURE_FLAGS_FILE,
    expoPush: settings.EXPO_PUSH_ENABLED ? { accessToken: settings.EXPO_ACCESS_TOKEN } : null,
    webPush:
      settings.VAPID_PUBLIC_KEY && settings.VAPID_PRIVATE_KEY
        ? { publicKey: settings.VAPID_PUBLIC_KEY, privateKey: settings.VAPID_PRIVATE_KEY }
        : null,
    logLevel: settings.LOG_LEVEL,
  }));

export type Config = z.output<typeof environmentSchema>;

/** Adds the variables of the project's `.env` file that the environment does not set. */
export function loadEnvironmentFile(): void {
  const path = join(PROJECT_DIRECTORY, '.env');
  if (!existsSync(path)) return;
  try {
    // loadEnvFile reports an unreadable file as a missing one.
    accessSync(path, constants.R_OK);
  } catch (cause) {
    throw new StartupError(`Cannot read the settings: ${(cause as Error).message}`, { cause });
  }
  process.loadEnvFile(path);
}

export function omitEmptyVariables(environment: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

/** Parses the settings; an empty variable counts as not set. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = omitEmptyVariables(environment);
  const result = environmentSchema.safeParse(settings);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} is invalid: ${message}` : `${name} is not set`;
  });
  throw new StartupError(problems.join('; '));
}
