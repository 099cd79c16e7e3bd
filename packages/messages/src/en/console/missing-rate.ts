export const missingRate = {
  spent: '{{amount, money}} spent',
  committed: '{{amount, money}} committed',
  pending: '{{amount, money}} pending',
  notCounted: 'Not counted until {{currency}} has an exchange rate: {{amounts}}.',
} as const;
