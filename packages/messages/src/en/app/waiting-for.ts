export const waitingFor = {
  you: 'With you',
  youSince: 'With you for {{duration}}',
  youAsDeputy: 'With you for {{absent}}',
  others: 'With {{names}}',
  othersSince: 'With {{names}} for {{duration}}',
  namesOrLast: '{{first, list}} or {{last}}',
  namesOrMore_one: '{{first, list}} or {{count, number}} other',
  namesOrMore_other: '{{first, list}} or {{count, number}} others',
  step: 'Step {{step, number}} of {{steps, number}}',
  withinLimit: 'within your {{limit}} limit',
  withinDeputyLimit: 'within your limit as a deputy',
  held: 'payments are held',
} as const;
