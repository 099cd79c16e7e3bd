export const companySetup = {
  linkExpired: 'This link is incomplete or more than an hour old. Restart the server, and open the link that it prints',
  alreadyDone: 'This installation is already set up',
  deviceName: 'Web console',
} as const;
