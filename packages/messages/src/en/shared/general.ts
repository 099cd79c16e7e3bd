export const general = {
  verbatim: '{{text}}',
  language: 'en-GB',
  amount: '{{amount, money}}',
  anyOf: '{{names, or}}',
  allOf: '{{names, and}}',
  lists: { and: '{{others, list}} and {{last}}', or: '{{others, list}} or {{last}}' },
  noAnswer: {
    timeout: 'The server took too long to answer',
    unreachable: 'The server cannot be reached',
  },
} as const;
