export const sessionEnded = {
  body: 'Your unsaved work is kept here. Sign in again as {{email}}, in the tab that opens, and carry on.',
  title: 'Your session has ended',
  discard: 'Discard my work',
  signInAgain: 'Sign in again',
  signedInTitle: 'You are signed in',
  signedInLead: 'Close this tab and carry on where you left off.',
} as const;
