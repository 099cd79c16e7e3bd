export const smsFailure = {
  unauthorised: 'The gateway answered with status {{status}}. Check SMS_TOKEN',
  refused: 'The gateway answered with status {{status}}',
  webPage: 'The gateway answered with a web page. Check SMS_URL',
  timedOut: 'The gateway did not answer within {{seconds}} seconds',
  unreachable: 'The gateway could not be reached ({{reason}})',
} as const;
