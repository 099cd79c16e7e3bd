export const batch = {
  empty: 'Name at least one request',
  tooLarge: 'Name at most {{max}} requests at a time',
  repeatedRequest: 'Name each request once',
  hasWarnings: 'Decide on it by itself: {{warnings, list}}',
  overBudget: 'With the others, it would take the {{name}} budget {{over, money}} over',
} as const;
