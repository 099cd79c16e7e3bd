export const general = {
  verbatim: '{{text}}',
  language: 'en-GB',
  amount: '{{amount, money}}',
} as const;
