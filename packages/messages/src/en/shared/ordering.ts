export const ordering = {
  notApprovedYet: 'There is no order before final approval',
  enterAddress: 'Enter the address that the supplier should deliver to',
} as const;
