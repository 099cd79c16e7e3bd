export const mailStatus = {
  notConfigured: '{{problem}}. Until then no sign-in code can be mailed, so do not sign out.',
  untried: 'Sign-in codes and notifications go by mail. Send yourself a test.',
  working: 'The mail server took a message {{ago}}.',
  failing: 'Mail could not be sent: {{problem}}',
  testFailed: 'The test mail could not be sent',
  testRefused: 'The mail server refused the test mail to {{email}} ({{problem}})',
  testSent: 'A test mail was sent to {{email}}',
  sendTest: 'Send test mail',
} as const;
