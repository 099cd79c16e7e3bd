export const savingsReport = {
  chartTitle: {
    month: 'Savings by month',
    costCentre: 'Savings by cost centre',
    department: 'Savings by department',
    supplier: 'Savings by supplier',
    category: 'Savings by category',
  },
  aboveTheEstimates: 'Above the estimates',
  saved: 'Saved',
  comparison: '{{approved}} against {{estimate}}',
  estimated: 'Estimated',
  approved: 'Approved',
  approvedNote: 'The selected offers',
  shareOfEstimates: '{{share}} of the estimates',
  aboveTheEstimate: 'Above the estimate',
  subtitle: 'What requesters estimated, less what was approved',
} as const;
