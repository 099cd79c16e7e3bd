export const renewalsPage = {
  title: 'Renewals',
  subtitle: 'Contracts by the day on which notice is due. People are reminded from {{days}} days before it',
  noticeDue: 'Notice due',
  renews: 'Renews',
  contract: 'Contract',
  whoDecides: 'Who decides',
  outcome: 'Outcome',
  anyOutcome: 'Any outcome',
  withPast: 'With past terms',
  status: {
    due: 'Needs an answer',
    upcoming: 'Not due yet',
    renewed: 'Renewal requested',
    ending: 'Not to be renewed',
  },
  emptyTitle: 'No renewals to show',
  emptyHint: 'An approved request is listed here if it has a renewal day.',
} as const;
