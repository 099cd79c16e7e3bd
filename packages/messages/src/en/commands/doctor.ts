export const doctor = {
  description: 'try the database, the file store, the mail server and the other settings, and say what to fix',
  mailToOption: 'where the test mail goes (default: the first administrator, or else MAIL_FROM)',
  help: `
Run it with the server's own account and settings. It changes nothing, and sends
one test mail. The exit code is 1 when there is something to fix.

Examples:
  countersign doctor
  countersign doctor --mail-to you@example.com`,
  badMailTo: '--mail-to must be an e-mail address.',
  level: {
    ok: 'ok',
    note: 'note',
    fix: 'FIX',
  },
  subject: {
    database: 'Database',
    files: 'Files',
    mail: 'Mail',
    signIn: 'Sign-in',
    web: 'Web',
  },
  toFix_one: '{{count, number}} thing to fix.',
  toFix_other: '{{count, number}} things to fix.',
  nothingToFix: 'Nothing to fix.',
  web: {
    localOnly:
      'Links lead to {{publicUrl}}, which only this machine can open. Set PUBLIC_URL to the address that people use.',
    plainHttp: 'The phone app refuses plain HTTP. Put a proxy with TLS in front, and start PUBLIC_URL with https://.',
    ok: 'Links lead to {{publicUrl}}.',
    proxyNotNamed:
      'Everyone shares the proxy’s address, and so its limit on sign-in codes. Name the proxy in TRUST_PROXY.',
    notBuilt: 'The app or the console is not built. Install the package again or, in a checkout, run “npm run build”.',
  },
  database: {
    sqlite: 'SQLite, in {{path}}.',
    damaged: '{{path}} is damaged ({{reason}}). Restore a backup.',
    postgres: 'PostgreSQL {{version}} answers.',
    readOnly: 'It only reads. DATABASE_URL must name the primary server.',
    encoding: "Its encoding is {{encoding}}. Move to a database made with ENCODING 'UTF8'.",
    unsafeSetting: 'Its {{name}} is off, so a crash can lose what was saved. Turn it on.',
    needsUpgrade: 'The data is from an earlier release. “countersign serve” will upgrade it, so take a backup first.',
    noCompany: 'There is no company yet. “countersign serve” prints a link to set it up.',
    filesMissing: 'Its files are not in {{folder}}. Check DATA_DIR, and that its disk is mounted.',
  },
  files: {
    notWritable: 'Nothing can be saved in {{folder}} ({{reason}}). Check its owner and the room on its disk.',
    noFolder: '{{folder}} does not exist. Check DATA_DIR, and that its disk is mounted.',
    littleRoom: '{{folder}} has only {{megabytes}} MB free. Make room on its disk.',
    ok: '{{folder}} takes files, and has {{gigabytes}} GB free.',
    openToAll: 'Every account on this machine can look into {{dataDir}}. Run “chmod o-rwx” on it.',
  },
  provider: {
    ok: '{{issuer}} answers. Only a sign-in shows whether it accepts the client’s id and secret.',
    failed: '{{reason}}. Check OIDC_ISSUER.',
  },
  mail: {
    notSetUp: 'No sign-in code or notification can be mailed. Set SMTP_URL and MAIL_FROM.',
    ok: '{{host}} took a test mail to {{email}}.',
    unconfirmed:
      '{{host}} did not confirm the test mail ({{reason}}). See whether it reached {{email}}, and check the mail server’s log.',
    failed: '{{host}} took no mail ({{reason}}). {{advice}}.',
  },
  advice: {
    smtpAuthOff: 'In the Microsoft 365 admin centre, turn on Authenticated SMTP for this mailbox',
    secretExpired: 'The client secret has expired. Make a new one, and put its value in SMTP_CLIENT_SECRET',
    client: 'Check SMTP_CLIENT_ID, and that SMTP_CLIENT_SECRET is the secret’s value and not its ID',
    scope: 'Check SMTP_SCOPE',
    tokenUrl: 'Check SMTP_TOKEN_URL, and that this machine can reach it',
    tokenRefused:
      'The token was refused. In Microsoft 365, the application needs the permission SMTP.SendAsApp, a service principal in Exchange, and access to the mailbox in SMTP_URL',
    passwordsOff:
      'Microsoft 365 has turned off signing in with a password. Sign in with OAuth instead: set SMTP_TOKEN_URL, SMTP_CLIENT_ID and SMTP_CLIENT_SECRET',
    securityPolicy:
      'A security policy in Microsoft 365 does not let this account sign in with a password. Sign in with OAuth instead: set SMTP_TOKEN_URL, SMTP_CLIENT_ID and SMTP_CLIENT_SECRET',
    appPassword: 'Google needs an app password in SMTP_URL, not the account’s own',
    sendAs: 'Set MAIL_FROM to the mailbox that signs in, or let that mailbox send as MAIL_FROM',
    dailyQuota: 'The mailbox has sent all that it may in one day. Wait, or use another',
    connections: 'The mailbox has too many connections open. Try again, and let no other program use it',
    greeting:
      'It may have refused the name that we greet it with. Set PUBLIC_URL, or end SMTP_URL in ?name= and this server’s full host name',
    port: 'Check the port in SMTP_URL, and any firewall on the way. Port 465 needs smtps://',
    hostName: 'Check the host name in SMTP_URL',
    certificate: 'Use the name on its certificate, or name your own authority in NODE_EXTRA_CA_CERTS',
    noTls: 'Turn TLS on at the mail server, or end SMTP_URL in ?requireTLS=false to send in clear text',
    scheme: 'Port 465 needs smtps://, and ports 587 and 25 need smtp://',
    unreachable: 'Check the host and port in SMTP_URL, and any firewall on the way',
    login: 'Check the user name and password in SMTP_URL',
    relay: 'Let this server relay mail, or try another address with --mail-to',
    general: 'Check SMTP_URL and MAIL_FROM',
  },
} as const;
