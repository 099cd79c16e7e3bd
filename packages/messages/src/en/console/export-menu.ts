export const exportMenu = {
  label: 'Export',
  xlsx: 'Excel (XLSX)',
  csv: 'CSV',
  sessionEnded: 'Your session had ended, so nothing was downloaded. Sign in and try again.',
  noAnswer: 'The server did not answer, so nothing was downloaded. Try again.',
} as const;
