export const signInPage = {
  notSetUpTitle: 'Not set up yet',
  notSetUpLead: 'To name the company, open the link that the server printed in its terminal when it started.',
  lead: 'The console for purchasing reports and administration.',
  signIn: 'Sign in',
  deviceName: 'Web console',
} as const;
