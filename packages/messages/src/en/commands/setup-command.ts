export const setupCommand = {
  example:
    'countersign setup --company "Your company" --currency EUR --time-zone Europe/Berlin --admin-name "Your name" --admin-email you@example.com',
  description: 'create the company and its first administrator, once',
  option: {
    company: 'the company’s name',
    currency: 'its currency, such as EUR; this cannot be changed later',
    timeZone: 'the time zone in which its days begin, such as Europe/Berlin',
    language: 'the company’s language: {{codes, or}} (default: en)',
    adminName: 'the first administrator’s name',
    adminEmail: 'the address to which their sign-in codes go',
  },
  help: '\nExample:\n  {{example}}',
  badOption: '{{option}}: {{problem}}.',
  alreadySetUp: 'This installation is already set up.',
  done: '{{company}} is set up. {{email}} can sign in at {{publicUrl}}/app/',
} as const;
