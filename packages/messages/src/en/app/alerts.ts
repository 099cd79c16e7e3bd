export const alerts = {
  allowIn: {
    phone: 'Allow notifications for Countersign in your phone’s settings.',
    browser: 'Allow notifications for this site in your browser’s settings.',
  },
  channel: 'Requests and approvals',
  prompt: 'Get an alert when a request needs you.',
  turnOn: 'Turn on',
  off: 'Alerts are off.',
  openSettings: 'Open',
  unsupported: 'This browser cannot show them here. On an iPhone, add Countersign to the home screen first.',
} as const;
