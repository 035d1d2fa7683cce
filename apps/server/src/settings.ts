// The server's settings, read from the environment.
import { isIP } from 'node:net';
import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  /** Where people reach the server. Without it, links use the address that it listens on. */
  publicUrl?: string;
  mail?: { smtpUrl: string; from: string };
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy: string[];
  logLevel: string;
  requestsPerMinute?: number;
}

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

function isProxyAddress(entry: string): boolean {
  return (
    NAMED_RANGES.includes(entry) ||
    isIP(entry) !== 0 ||
    z.cidrv4().or(z.cidrv6()).safeParse(entry).success
  );
}

const portRule = 'must be a whole number from 0 to 65535';
const countRule = 'must be a whole number above 0';

const environmentSchema = z
  .object({
    PORT: z.coerce
      .number(portRule)
      .int(portRule)
      .min(0, portRule)
      .max(65535, portRule)
      .default(8080),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
      .optional(),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must look like https://safety.example.edu',
        abort: true,
      })
      .refine(
        url => new URL(url).href === `${new URL(url).origin}/`,
        'must have nothing after the host and port'
      )
      .transform(url => new URL(url).origin)
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@mail.example.edu' })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
    TRUST_PROXY: z
      .string()
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        list => list.every(isProxyAddress),
        'must list addresses or ranges, such as 10.0.0.0/8'
      )
      .default(['loopback']),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    REQUESTS_PER_MINUTE: z.coerce.number(countRule).int(countRule).positive(countRule).optional(),
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });

export function readSettings(environment: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    // Values are left out: they may hold passwords.
    const faults = parsed.error.issues.map(issue => `${String(issue.path[0])} ${issue.message}.`);
    throw new OperatorError(faults.join(' '));
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    mail:
      env.SMTP_URL && env.MAIL_FROM ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
  };
}

export function publicUrlOf({
  publicUrl,
  host,
  port,
}: Pick<Settings, 'publicUrl' | 'host' | 'port'>): string {
  if (publicUrl) return publicUrl;
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${port}`;
  return `http://${isIP(host) === 6 ? `[${host}]` : host}:${port}`;
}
