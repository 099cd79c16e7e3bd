export const terminal = {
  progress: '{{doing}}…',
  progressWithShare: '{{doing}}… {{percent}}%',
  moreLines_one: 'And {{count, number}} other.',
  moreLines_other: 'And {{count, number}} others.',
} as const;
