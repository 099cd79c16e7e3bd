export const budgetFigure = {
  amount: 'Budget',
  spent: 'Spent',
  committed: 'Committed',
  left: 'Left',
  pending: 'Pending',
  committedNote: 'Approved, not yet paid',
  overBy: 'Over by {{amount}}',
} as const;
