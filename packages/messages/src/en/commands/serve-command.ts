export const serveCommand = {
  description: 'migrate the database, then serve the API, the app and the console',
  empty: `
This installation is empty. To create the company and its first administrator, open this link within an hour:

  {{link}}

Or run:

  {{command}}
`,
  hostOrPort: 'HOST or PORT',
  started: 'Countersign is at {{publicUrl}}/app/\nIts console is at {{publicUrl}}/console/',
  noMailServer: 'Nobody can sign in until SMTP_URL and MAIL_FROM are set, because sign-in codes go by mail.',
} as const;
