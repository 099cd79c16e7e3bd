export const accountingExports = {
  invoices: {
    title: 'Invoices and credit notes',
    detail: 'Those dated in the period, each with its net amount, recoverable tax, due date, supplier and cost centre.',
    export: 'Export invoices',
  },
  payments: {
    title: 'Payments and refunds',
    detail: 'Those paid in the period, each with its reference, supplier and cost centre.',
    export: 'Export payments',
  },
  subtitle: 'One row for each entry, in its own currency. Voided entries are left out',
} as const;
