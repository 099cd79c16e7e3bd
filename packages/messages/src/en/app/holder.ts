export const holder = {
  with: 'With {{name}}',
  lasting: '{{holder}} for {{duration}}',
  you: 'you',
  either: '{{first}} or {{last}}',
  others: '{{number, number}} others',
  step: 'Step {{step, number}} of {{steps, number}}',
  withinLimit: 'within your {{limit}} limit',
  withinDeputyLimit: 'within your limit as a deputy',
  held: 'payments are held',
} as const;
