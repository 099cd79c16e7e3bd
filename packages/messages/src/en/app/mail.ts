export const mail = {
  timings: {
    at_once: 'At once',
    daily: 'Daily only',
  },
  effects: {
    at_once: 'A mail whenever a request needs you or one of yours is decided, and a daily reminder of what has waited.',
    daily: 'At most one mail each working day, with everything in it. The app still tells you at once.',
  },
  title: 'Mail',
  text: 'How often Countersign writes to {{email}}.',
  save: 'Save',
} as const;
