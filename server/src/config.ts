import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { DatabaseLocation } from './db/database';
import { InputError } from './inputError';
import { WEB_DIR } from './paths';

export interface ServerConfig {
  dataDir: string;
  demo: boolean;
  database: DatabaseLocation;
  webDir: string;
  /** Where `--download` gets the map. */
  extractUrl: string;
  /** The proxies whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  requestsPerMinute: number;
  logLevel: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Where the web build sends crash reports, which the page's security policy must allow. */
  sentryDsn?: string;
}

/** The command-line options that say whose state to use. */
export interface StateOptions {
  data: string;
  demo?: boolean;
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])], {
  error: 'List the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
});

const webAddressSchema = z.url({ protocol: /^https?$/, error: 'Use an http:// or https:// address' });

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address, or unset it to use SQLite')
    .optional(),
  BJNAV_WEB_DIR: z.string().default(WEB_DIR),
  BJNAV_EXTRACT_URL: webAddressSchema.default('https://download.geofabrik.de/asia/china/beijing-latest.osm.pbf'),
  BJNAV_TRUST_PROXY: z
    .string()
    .transform((list) => list.trim().split(/[\s,]+/))
    .pipe(z.array(proxySchema))
    .default([]),
  BJNAV_REQUESTS_PER_MINUTE: z.coerce.number('Use a whole number above 0').int().positive().default(6000),
  BJNAV_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  BJNAV_SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use an smtp:// or smtps:// address' }).optional(),
  BJNAV_MAIL_FROM: z.string().optional(),
  BJNAV_SENTRY_DSN: webAddressSchema.optional(),
});

export function readConfig({ data, demo = false }: StateOptions, env: NodeJS.ProcessEnv = process.env): ServerConfig {
  const parsed = environmentSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new InputError(`${String(path[0])}: ${message}.`);
  }
  const settings = parsed.data;
  if (settings.BJNAV_SMTP_URL && !settings.BJNAV_MAIL_FROM) {
    throw new InputError('BJNAV_SMTP_URL needs BJNAV_MAIL_FROM, the address that mail is sent from.');
  }
  const dataDir = resolve(data);
  return {
    dataDir,
    demo,
    database: settings.DATABASE_URL
      ? { kind: 'postgres', url: settings.DATABASE_URL, demo }
      : { kind: 'sqlite', file: join(dataDir, demo ? 'demo.sqlite' : 'bjnav.sqlite') },
    webDir: resolve(settings.BJNAV_WEB_DIR),
    extractUrl: settings.BJNAV_EXTRACT_URL,
    trustedProxies: settings.BJNAV_TRUST_PROXY,
    requestsPerMinute: settings.BJNAV_REQUESTS_PER_MINUTE,
    logLevel: settings.BJNAV_LOG_LEVEL,
    smtpUrl: settings.BJNAV_SMTP_URL,
    mailFrom: settings.BJNAV_MAIL_FROM,
    sentryDsn: settings.BJNAV_SENTRY_DSN,
  };
}
