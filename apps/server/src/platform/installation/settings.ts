import { resolve } from 'node:path';
import { fromFieldError, toFieldError } from '@countersign/messages';
import * as z from 'zod';
import { t } from '../english';
import type { SmtpSettings } from '../mail/mail-types';
import { msg } from '../messages';
import { OperatorError } from '../operator-error';
import { isSafeAddress } from '../safe-address';
import { SHORTEST_KEY } from '../secrets';

const PORTS = toFieldError(msg('setting.port'));
const ADDRESS = toFieldError(msg('setting.publicUrl'));
const PROXIES = toFieldError(msg('setting.proxies'));
const MAIL_LIMIT = toFieldError(msg('setting.mailsPerMinute'));

const MICROSOFT_365 = { host: /(^|\.)(office365\.(com|us)|smtp-mail\.outlook\.com)$/i, mailsPerMinute: 30 };

const commaList = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

const serviceAddress = (name: 'SMTP_TOKEN_URL' | 'SMS_URL' | 'OIDC_ISSUER') =>
  z
    .url({ protocol: /^https?$/, error: toFieldError(msg(`setting.address.${name}`)), abort: true })
    .refine(isSafeAddress, toFieldError(msg('setting.needsHttps', { name })))
    .regex(/^\w+:\/\/[^/@]+(\/|$)/, toFieldError(msg('setting.noCredentials', { name })));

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
      .regex(/^postgres(ql)?:\/\//, toFieldError(msg('setting.databaseUrl')))
      .optional(),
    SECRET_KEY: z
      .string()
      .min(SHORTEST_KEY, toFieldError(msg('setting.shortKey', { min: SHORTEST_KEY })))
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, hostname: /./, error: toFieldError(msg('setting.smtpUrl')) })
      .regex(/^\w+:\/\/[^/?#]+\/?(\?\w[\w.]*=[^#]*)?$/, toFieldError(msg('setting.smtpPassword')))
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/, toFieldError(msg('setting.mailFrom')))
      .optional(),
    SMTP_MAILS_PER_MINUTE: z.coerce.number(MAIL_LIMIT).int(MAIL_LIMIT).min(2, MAIL_LIMIT).optional(),
    SMTP_TOKEN_URL: serviceAddress('SMTP_TOKEN_URL').optional(),
    SMTP_CLIENT_ID: z.string().optional(),
    SMTP_CLIENT_SECRET: z.string().optional(),
    SMTP_SCOPE: z.string().default('https://outlook.office365.com/.default'),
    SMS_URL: serviceAddress('SMS_URL').optional(),
    SMS_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, toFieldError(msg('setting.smsToken')))
      .optional(),
    OIDC_ISSUER: serviceAddress('OIDC_ISSUER')
      .refine((issuer) => !/\/\.well-known\/|[?#]/.test(issuer), toFieldError(msg('setting.issuerAlone')))
      .transform((issuer) => new URL(issuer).href)
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    WEBHOOK_PRIVATE_HOSTS: commaList.default([]),
    TRUST_PROXY: commaList
      .refine((ranges) => !ranges.some((range) => range.endsWith('/0')), toFieldError(msg('setting.everyProxy')))
      .pipe(z.array(z.union([z.ipv4(PROXIES), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXIES)))
      .default([]),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: toFieldError(msg('setting.mailFromMissing')),
  })
  .refine((set) => !set.SMTP_TOKEN_URL === !set.SMTP_CLIENT_ID && !set.SMTP_TOKEN_URL === !set.SMTP_CLIENT_SECRET, {
    path: ['SMTP_TOKEN_URL'],
    error: toFieldError(msg('setting.oauthIncomplete')),
  })
  .refine(({ SMTP_TOKEN_URL, SMTP_URL }) => !SMTP_TOKEN_URL || !SMTP_URL || /^\w+:\/\/[^/:]+@[^@]+$/.test(SMTP_URL), {
    path: ['SMTP_URL'],
    error: toFieldError(msg('setting.oauthMailbox')),
  })
  .refine(({ OIDC_ISSUER, OIDC_CLIENT_ID }) => !OIDC_ISSUER === !OIDC_CLIENT_ID, {
    path: ['OIDC_ISSUER'],
    error: toFieldError(msg('setting.oidcIncomplete')),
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
    const [sentence] = error.issues.map(({ message }) => t(fromFieldError(message)));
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
