export const sheetCell = {
  yes: 'Yes',
  no: 'No',
  unlimited: 'Unlimited',
  unnamedColumn: 'Column {{number}}',
} as const;
