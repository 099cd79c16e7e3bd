export const mailFailure = {
  noToken: 'No OAuth token was issued: {{reason}}',
  silent: 'The mail server gave no answer for {{seconds}} seconds',
  queueFull: 'Too many mails are waiting',
  leftUnsent: 'The mail server takes no more, which leaves {{unsent}} unsent',
  stoppedBeforeSending: 'Countersign was stopped before the mail left',
  stoppedBeforeAnswer: 'Countersign was stopped before the mail server answered',
  busy: 'Every connection to the mail server is busy',
  interrupted: 'Sending was interrupted',
  lost: 'The server stopped while sending it',
} as const;
