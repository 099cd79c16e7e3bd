export const incoming = {
  nameInvoices: 'Name the invoices to record',
  tooManyInvoices: 'Record at most {{max}} invoices in one call',
  chooseRequester: 'Choose who made the purchase',
  notARequester: '{{name}} cannot raise requests. Choose someone with the Requester role',
  enteredByYou: 'You entered this request, so someone else must decide on it',
  enteredByAbsent: 'The person whom you stand in for entered this request, so someone else must decide on it',
} as const;
