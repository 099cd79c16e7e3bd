export const spendReport = {
  chartTitle: {
    month: 'Spend by month',
    costCentre: 'Spend by cost centre',
    department: 'Spend by department',
    supplier: 'Spend by supplier',
    category: 'Spend by category',
  },
  groupDetail_one: '{{count, number}} purchase · {{spent}} spent',
  groupDetail_other: '{{count, number}} purchases · {{spent}} spent',
  paidSoFar: 'Paid so far',
  together: 'Together',
  subtitle: 'Purchases by the day of their final approval, without recoverable tax',
} as const;
