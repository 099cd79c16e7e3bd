export const batch = {
  empty: 'Name at least one request',
  tooLarge: 'Name at most {{max}} requests at a time',
  repeatedRequest: 'Name each request once',
  hasWarnings: 'Decide on it by itself: {{warnings, list}}',
  overBudget: 'Together with the others, it is {{over, money}} over the {{name}} budget',
} as const;
