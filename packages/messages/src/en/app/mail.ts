export const mail = {
  timings: {
    at_once: 'At once',
    daily: 'Daily only',
  },
  effects: {
    at_once: 'A mail when it is your turn or one of your requests is decided. The rest comes in one daily mail.',
    daily: 'At most one mail each working day, with everything in it. The app still tells you at once.',
  },
  title: 'Mail',
  text: 'How often Countersign writes to {{email}}.',
  save: 'Save',
} as const;
