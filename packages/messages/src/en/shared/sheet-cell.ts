export const sheetCell = {
  yes: 'Yes',
  no: 'No',
  unlimited: 'Unlimited',
  budgetFor: 'Budget {{year}}',
  unnamedColumn: 'Column {{number}}',
} as const;
