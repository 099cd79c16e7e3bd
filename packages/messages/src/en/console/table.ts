export const table = {
  previousPage: 'Previous page',
  nextPage: 'Next page',
  range: '{{first, number}}–{{last, number}}',
  rangeOfTotal: '{{first, number}}–{{last, number}} of {{total, number}}',
  open: 'Open',
} as const;
