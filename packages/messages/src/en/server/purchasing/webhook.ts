export const webhook = {
  tooMany: 'There can be at most {{max}} webhooks',
  privateNetwork: '{{host}} is on a private network. To allow it, add it to the server’s WEBHOOK_PRIVATE_HOSTS',
  useHttps: 'Use https, so that purchases do not cross the internet unencrypted',
  result: {
    timedOut: 'No answer within {{seconds}} seconds',
    redirected: 'The receiver answered {{status}}. Redirects are not followed',
    answered: 'The receiver answered {{status}}',
    unknownHost: 'The receiver’s name could not be found',
    refused: 'The receiver refused the connection',
    closed: 'The receiver closed the connection without an answer',
    badCertificate: 'The receiver’s certificate is not trusted',
    noTls: 'No secure connection could be made',
    notHttp: 'The receiver’s answer was not HTTP',
    unreachable: 'The receiver could not be reached',
  },
} as const;
