export const integration = {
  nameKey: 'Name the system that will use the key',
  fullAddress: 'Enter a full address, such as https://ledger.example.com/countersign',
  enterAddress: 'Enter the receiver’s address',
  noCredentials: 'Leave out the user name and password. Messages are signed instead',
  statusValues: 'Use waiting, delivered or failed',
} as const;
