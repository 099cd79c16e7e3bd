export const welcomeMail = {
  subject: 'Welcome to purchasing at {{company}}',
  heading: 'Welcome, {{name}}',
  introduction: '{{company}} uses Countersign to request and approve purchases, and you now have an account.',
  roles_one: 'Your role: {{roles, list}}.',
  roles_other: 'Your roles: {{roles, list}}.',
  signIn: 'Sign in with {{email}}. There is no new password to remember.',
  open: 'Open Countersign',
  sentBy: 'Sent by {{name}} ({{email}}), who can answer your questions.',
  mailFailing: 'Mail is failing. Send a test mail from Settings first ({{problem}})',
} as const;
