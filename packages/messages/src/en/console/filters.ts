export const filters = {
  search: 'Search',
  from: 'From',
  to: 'To',
  remove: 'Remove the filter {{label}}',
  lastYear: 'Last year',
  thisMonth: 'This month',
  lastMonth: 'Last month',
  last12Months: 'Last 12 months',
  chosenDays: 'Chosen days',
  thisYear: 'This year',
} as const;
