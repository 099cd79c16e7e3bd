export const signOut = {
  failed: 'Signing out failed, so you are still signed in. Try again.',
  confirmTitle: 'Sign out and discard your work?',
  unsavedForm: 'What you entered on this page has not been saved.',
  tickedInvoices: 'You have ticked invoices in Open invoices and not yet recorded their payments.',
  confirm: 'Discard and sign out',
  stay: 'Stay',
} as const;
