export const budgetsReport = {
  usedWithoutBudget: '{{used}}, no budget',
  usedOfBudget: '{{used}} of {{budget}}',
  emptyTitle: 'Nothing approved in this year',
  emptyHint: 'Each cost centre gets a bar once it has a budget or an approved purchase.',
  chartTitle: 'Spend by cost centre',
  total: 'Total',
  unbudgeted: '{{amount}} was used without a budget, and is not taken from Left',
  unlisted: 'Not a listed cost centre',
  deactivated: '{{code}} · Deactivated, so its unused {{amount}} is not counted',
  tableLabel: 'Budgets',
  subtitle:
    'A purchase counts without recoverable tax, in the year of its final approval or the later year in which it is needed',
  period: '{{from}} to {{to}}',
} as const;
