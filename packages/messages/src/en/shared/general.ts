export const general = {
  verbatim: '{{text}}',
  language: 'en-GB',
  amount: '{{amount, money}}',
  noAnswer: {
    timeout: 'The server took too long to answer',
    unreachable: 'The server cannot be reached',
  },
} as const;
