import { resolve } from 'node:path';
import * as z from 'zod';
import type { SmtpSettings } from '../mail/mailer';
import { OperatorError } from '../operator-error';
import { keepsSecrets } from '../safe-address';
import { SHORTEST_KEY } from '../secrets';

const PORTS = 'must be a port number from 1 to 65535';
const ADDRESS =
  'must be the address at which people reach this server, with no path, such as https://purchasing.example.com';
const PROXIES = 'must list IP addresses or ranges, separated by commas';
const MAIL_LIMIT = 'must be a whole number, 2 or more';

const MICROSOFT_365 = { host: /(^|\.)(office365\.(com|us)|smtp-mail\.outlook\.com)$/i, mailsPerMinute: 30 };

const commaList = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

const serviceAddress = (what: string) =>
  z
    .url({ protocol: /^https?$/, error: `must be the address of ${what}`, abort: true })
    .refine(keepsSecrets, 'must start with https://, unless it is on this machine')
    .regex(/^\w+:\/\/[^/@]+(\/|$)/, 'must have no user name or password in it');

const Environment = z
  .object({
    PORT: z.coerce.number(PORTS).int(PORTS).min(1, PORTS).max(65_535, PORTS).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: ADDRESS })
      .transform((address) => new URL(address))
      .refine(({ href, origin }) => href === `${origin}/`, ADDRESS)
      .optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be left out to use SQLite')
      .optional(),
    SECRET_KEY: z.string().min(SHORTEST_KEY, `must be at least ${SHORTEST_KEY} characters long`).optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtp://user:password@mail.example.com:587' })
      .regex(
        /^\w+:\/\/[^/?#]+\/?(\?\w[\w.]*=[^#]*)?$/,
        'must have / ? and # in its password written as %2F, %3F and %23',
      )
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an e-mail address')
      .optional(),
    SMTP_MAILS_PER_MINUTE: z.coerce.number(MAIL_LIMIT).int(MAIL_LIMIT).min(2, MAIL_LIMIT).optional(),
    SMTP_TOKEN_URL: serviceAddress('an OAuth token endpoint').optional(),
    SMTP_CLIENT_ID: z.string().optional(),
    SMTP_CLIENT_SECRET: z.string().optional(),
    SMTP_SCOPE: z.string().default('https://outlook.office365.com/.default'),
    SMS_URL: serviceAddress('an HTTP gateway').optional(),
    SMS_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'must be the token alone, without spaces')
      .optional(),
    OIDC_ISSUER: serviceAddress('an OpenID Connect provider')
      .refine(
        (issuer) => !/\/\.well-known\/|[?#]/.test(issuer),
        'must be the issuer alone, without /.well-known/… or a query',
      )
      .transform((issuer) => new URL(issuer).href)
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    WEBHOOK_PRIVATE_HOSTS: commaList.default([]),
    TRUST_PROXY: commaList
      .refine((ranges) => !ranges.some((range) => range.endsWith('/0')), 'must name your proxies, not every address')
      .pipe(z.array(z.union([z.ipv4(PROXIES), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXIES)))
      .default([]),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set along with SMTP_URL, to the address that mail is sent from',
  })
  .refine((set) => !set.SMTP_TOKEN_URL === !set.SMTP_CLIENT_ID && !set.SMTP_TOKEN_URL === !set.SMTP_CLIENT_SECRET, {
    path: ['SMTP_TOKEN_URL'],
    error: 'must be set together with SMTP_CLIENT_ID and SMTP_CLIENT_SECRET',
  })
  .refine(({ SMTP_TOKEN_URL, SMTP_URL }) => !SMTP_TOKEN_URL || !SMTP_URL || /^\w+:\/\/[^/:]+@[^@]+$/.test(SMTP_URL), {
    path: ['SMTP_URL'],
    error:
      'must name the mailbox and no password when SMTP_TOKEN_URL is set, as in smtp://purchasing@example.com@smtp.office365.com:587',
  })
  .refine(({ OIDC_ISSUER, OIDC_CLIENT_ID }) => !OIDC_ISSUER === !OIDC_CLIENT_ID, {
    path: ['OIDC_ISSUER'],
    error: 'and OIDC_CLIENT_ID must be set together',
  });

function smtpSettings(data: z.infer<typeof Environment>): SmtpSettings | undefined {
  const { SMTP_URL: url, MAIL_FROM: from } = data;
  const { SMTP_TOKEN_URL: tokenUrl, SMTP_CLIENT_ID: clientId, SMTP_CLIENT_SECRET: clientSecret } = data;
  if (!url || !from) return undefined;
  const knownLimit = MICROSOFT_365.host.test(new URL(url).hostname) ? MICROSOFT_365.mailsPerMinute : undefined;
  return {
    url,
    from,
    publicHost: data.PUBLIC_URL?.hostname,
    mailsPerMinute: data.SMTP_MAILS_PER_MINUTE ?? knownLimit,
    oauth:
      tokenUrl && clientId && clientSecret ? { tokenUrl, clientId, clientSecret, scope: data.SMTP_SCOPE } : undefined,
  };
}

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = Environment.safeParse(Object.fromEntries(given));
  if (error) {
    const [sentence] = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError(sentence);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: (data.PUBLIC_URL ?? new URL(`http://localhost:${data.PORT}`)).origin,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    smtp: smtpSettings(data),
    sms: data.SMS_URL ? { url: data.SMS_URL, token: data.SMS_TOKEN } : undefined,
    oidc:
      data.OIDC_ISSUER && data.OIDC_CLIENT_ID
        ? { issuer: data.OIDC_ISSUER, clientId: data.OIDC_CLIENT_ID, clientSecret: data.OIDC_CLIENT_SECRET }
        : undefined,
    webhookPrivateHosts: data.WEBHOOK_PRIVATE_HOSTS,
    trustedProxies: data.TRUST_PROXY,
  };
}
