export const setupPage = {
  doneTitle: '{{company}} is set up',
  doneLead: 'Its administrator can now sign in.',
  continue: 'Continue',
  title: 'Name your company',
  lead: 'You become its first administrator, and are signed in at once.',
  companyName: 'Company name',
  currencyHint: 'It cannot be changed later.',
  yourName: 'Your name',
  yourEmailAddress: 'Your e-mail address',
  emailHint: 'Your sign-in codes will go here.',
  submit: 'Create the company',
} as const;
