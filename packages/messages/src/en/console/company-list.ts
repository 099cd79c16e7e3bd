export const companyList = {
  import: 'Import',
  nothingMatchesHint: 'Try other words, or turn a filter off.',
  history: 'History in the audit log',
  saved: '{{name}} is saved',
} as const;
