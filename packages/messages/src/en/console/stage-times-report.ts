export const stageTimesReport = {
  emptyTitle: 'No stage finished in this period',
  emptyHint: 'A request is timed each time it moves on.',
  chartLabel: 'Median days in each stage',
  chartTitle: 'Cycle time per stage',
  medianDays: 'Median days',
  stage: 'Stage',
  timesPassed: 'Times passed',
  subtitle: 'How long requests had been in a stage when they moved on, in calendar days',
  tableLabel: 'Days in each stage',
} as const;
