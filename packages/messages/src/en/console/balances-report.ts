export const balancesReport = {
  receivedNotInvoiced: {
    subtitle: 'What had arrived by the end of a day, less what had been invoiced, tax included',
    emptyHint: 'Everything that had arrived by this day had been invoiced.',
  },
  invoicedNotPaid: {
    subtitle: 'What had been invoiced by the end of a day, less what had been paid, tax included',
    emptyHint: 'Every invoice that had been recorded by this day had been paid.',
  },
  totalOn: 'Total on {{day}}: {{total}}',
  noExchangeRate: 'No exchange rate',
  balance: 'Balance',
  emptyTitle: 'Nothing was open',
  closed: 'Closed',
  asOf: 'As of',
  endOfLastMonth: 'End of last month',
  chartTitle: 'Largest by supplier',
  tableLabel: 'Open balances',
} as const;
