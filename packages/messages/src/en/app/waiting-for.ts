export const waitingFor = {
  you: 'With you',
  youSince: 'With you for {{duration}}',
  youAsDeputy: 'With you for {{absent}}',
  others: 'With {{names}}',
  othersSince: 'With {{names}} for {{duration}}',
  yourReview: 'your review is needed',
  reviews_one: '{{count, number}} review is open',
  reviews_other: '{{count, number}} reviews are open',
  step: 'Step {{step, number}} of {{steps, number}}',
  withinLimit: 'within your {{limit}} limit',
  withinDeputyLimit: 'within your limit as a deputy',
  held: 'payments are held',
} as const;
