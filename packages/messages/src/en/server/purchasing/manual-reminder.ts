export const manualReminder = {
  nobodyToRemind: 'This request waits for nobody else',
} as const;
