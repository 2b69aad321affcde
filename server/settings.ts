// The operator's settings, read from the environment. A bad one stops the start with a message that names it.
import { isIP } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const count = z.coerce.number('must be a number').int().min(1);
const address = z.string().refine(isIP, 'must be an IP address');
const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));
const flag = z.stringbool({ error: 'must be true or false' });
const url = (...schemes: string[]) =>
  z.string().refine((text) => schemes.includes(URL.parse(text)?.protocol.slice(0, -1) ?? ''), {
    error: `must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
  });
const portRange = z
  .string()
  .regex(/^\d+(\s*-\s*\d+)?$/, 'must be a range of ports, such as 20000-23999')
  .transform((text) => {
    const [first = 0, last = first] = text.split('-').map(Number);
    return { first, last };
  })
  .refine(({ first, last }) => first >= 1024 && first <= last && last <= 65_535, 'must rise, between 1024 and 65535');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  PUBLIC_URL: url('https', 'http').optional(),
  TRUSTED_PROXIES: list.default(['loopback']),
  DATA_DIR: z.string().default('./data'),
  RECORDINGS_DIR: z.string().optional(),
  DATABASE_URL: url('postgres', 'postgresql').optional(),
  REDIS_URL: url('redis', 'rediss').optional(),
  OPEN_SIGNUP: flag.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_PORT: port.optional(),
  DRAIN_SECONDS: z.coerce.number('must be a number').min(0).default(600),

  PUBLIC_IP: address.optional(),
  RTP_PORTS: portRange.prefault('20000-23999'),
  WEBRTC_PORTS: portRange.prefault('24000-24099'),
  MAX_CALLS: count.optional(),
  TURN_URL: list.pipe(z.array(z.string().regex(/^(turns?|stun):/, 'must start with turn: or turns:'))).optional(),
  TURN_SECRET: z.string().optional(),

  SIP_TRUNK_URI: z.string().optional(),
  SIP_HOST: address.optional(),
  SIP_PORT: port.optional(),
  SIP_TRUNK_SOURCES: list.default([]),
  SIP_REGISTER: flag.optional(),
  SIP_SRTP: flag.optional(),
  SIP_NUMBER_FORMAT: z.enum(['plus', 'digits']).default('plus'),
  SIP_TLS_CA: z.string().optional(),
  SIP_TLS_CERT: z.string().optional(),
  SIP_TLS_KEY: z.string().optional(),
  SIP_CALLS_PER_SECOND: count.default(10),
  FORWARD_CALLER_ID: z.enum(['business', 'caller']).default('business'),
  EMERGENCY_COUNTRIES: list.transform((codes) => codes.map((code) => code.toUpperCase())).default([]),
  DIAL_COUNTRIES: list.transform((codes) => codes.map((code) => code.toUpperCase())).optional(),
  DIAL_MAX_CONCURRENT: count.default(200),
  DIAL_MAX_CALL_MINUTES: count.default(480),
  DIAL_MAX_DAILY_MINUTES: count.default(50_000),

  NUMBER_STOCK: z.string().optional(),
  SMPP_URL: url('smpp', 'ssmpp').optional(),
  SMS_SEGMENTS_PER_MINUTE: count.default(600),
  SMS_SEGMENTS_PER_DAY: count.default(20_000),
  SMTP_URL: url('smtp', 'smtps').optional(),
  MAIL_FROM: z.string().optional(),

  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_HOST: z.string().default('api.push.apple.com'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  FCM_HOST: z.string().default('fcm.googleapis.com'),

  CONNECTORS_FILE: z.string().optional(),
  WEBHOOK_ALLOW_PRIVATE: flag.default(false),
  WEBHOOK_RETRY_SECONDS: count.default(5),
});

type Environment = z.output<typeof environment>;

export interface Settings extends Environment {
  PUBLIC_URL: string;
  RECORDINGS_DIR: string;
  OPEN_SIGNUP: boolean;
  /** No trunk is set, so the built-in carrier stands in. */
  sandbox: boolean;
}

/** Its message is for the operator, and names the setting to change. */
export class SettingError extends Error {}

export const settingNames = Object.keys(environment.shape);

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new SettingError(parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  }
  const values = parsed.data;
  if (values.REDIS_URL && !values.DATABASE_URL) throw new SettingError('REDIS_URL: needs DATABASE_URL as well');
  if (values.TURN_URL?.some((entry) => entry.startsWith('turn')) && !values.TURN_SECRET) {
    throw new SettingError('TURN_SECRET: is needed with TURN_URL');
  }
  const sandbox = !values.SIP_TRUNK_URI;
  const dataDir = resolve(values.DATA_DIR);
  return {
    ...values,
    sandbox,
    DATA_DIR: dataDir,
    RECORDINGS_DIR: resolve(values.RECORDINGS_DIR ?? join(dataDir, 'recordings')),
    OPEN_SIGNUP: values.OPEN_SIGNUP ?? sandbox,
    PUBLIC_URL: (values.PUBLIC_URL ?? localUrl(values.HOST, values.PORT)).replace(/\/+$/, ''),
  };
}

export function localUrl(host: string, listeningPort: number): string {
  if (host === '0.0.0.0' || host === '::') return `http://localhost:${listeningPort}`;
  return `http://${isIP(host) === 6 ? `[${host}]` : host}:${listeningPort}`;
}
