export const rebuild = {
  description: 'work out the report figures, totals, tasks and search index anew, also while the server runs',
  help: `
Run it when “countersign verify” says that something differs from the records.
It changes no record, notifies nobody and keeps all waiting times.

Examples:
  countersign rebuild`,
  emptyInstallation: 'This installation is empty, so there is nothing to rebuild.',
  progress: { requests: 'Rebuilding requests', totals: 'Rebuilding totals and counts' },
  done_one: 'Rebuilt the figures, totals, tasks and search index of {{count, number}} request.',
  done_other: 'Rebuilt the figures, totals, tasks and search index of {{count, number}} requests.',
  nothingRepaired: 'No figure, total or task differed from the records.',
  repaired_one: 'Repaired {{count, number}} difference from the records.',
  repaired_other: 'Repaired {{count, number}} differences from the records.',
} as const;
