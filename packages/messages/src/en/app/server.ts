export const server = {
  change: 'Change',
  title: 'Connect to your company',
  text: 'Countersign runs on your company’s own server. Go on only with an address from your administrator.',
  address: 'Server address',
  example: 'purchasing.example.com',
  connect: 'Connect',
  notFound: 'No Countersign server answers at this address',
  malformed: 'Enter an address such as purchasing.example.com',
  insecure: 'The address must start with https://',
} as const;
