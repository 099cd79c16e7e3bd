export const setting = {
  unusable: '{{name}} cannot be used: {{reason}}.',
  port: 'PORT must be a port number from 1 to 65535.',
  publicUrl:
    'PUBLIC_URL must be the address at which people reach this server, with no path, such as https://purchasing.example.com.',
  proxies: 'TRUST_PROXY must list IP addresses or ranges, separated by commas.',
  mailsPerMinute: 'SMTP_MAILS_PER_MINUTE must be a whole number, 2 or more.',
  address: {
    SMTP_TOKEN_URL: 'SMTP_TOKEN_URL must be the address of an OAuth token endpoint.',
    SMS_URL: 'SMS_URL must be the address of an HTTP gateway.',
    OIDC_ISSUER: 'OIDC_ISSUER must be the address of an OpenID Connect provider.',
  },
  needsHttps: '{{name}} must start with https://, unless it is on this machine.',
  noCredentials: '{{name}} must have no user name or password in it.',
  databaseUrl: 'DATABASE_URL must start with postgres://, or be left out to use SQLite.',
  shortKey: 'SECRET_KEY must be at least {{min}} characters long.',
  smtpUrl: 'SMTP_URL must look like smtp://user:password@mail.example.com:587.',
  smtpPassword: 'SMTP_URL must have / ? and # in its password written as %2F, %3F and %23.',
  mailFrom: 'MAIL_FROM must be an e-mail address.',
  smsToken: 'SMS_TOKEN must be the token alone, without spaces.',
  issuerAlone: 'OIDC_ISSUER must be the issuer alone, without /.well-known/… or a query.',
  everyProxy: 'TRUST_PROXY must name your proxies, not every address.',
  mailFromMissing: 'MAIL_FROM must be set along with SMTP_URL, to the address that mail is sent from.',
  oauthIncomplete: 'SMTP_TOKEN_URL must be set together with SMTP_CLIENT_ID and SMTP_CLIENT_SECRET.',
  oauthMailbox:
    'SMTP_URL must name the mailbox and no password when SMTP_TOKEN_URL is set, as in smtp://purchasing@example.com@smtp.office365.com:587.',
  oidcIncomplete: 'OIDC_ISSUER and OIDC_CLIENT_ID must be set together.',
} as const;
