export const statusBadge = {
  draft: 'Draft',
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
  closed: 'Closed',
  awaiting_invoice: 'Awaiting invoice',
  invoiced: 'Invoiced',
  part_paid: 'Part paid',
  paid: 'Paid',
  active: 'Active',
  deactivated: 'Deactivated',
} as const;
