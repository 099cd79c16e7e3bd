export const camera = {
  denied: 'The camera is off for Countersign in your phone’s settings. You can still pick a file.',
  failed: 'The camera did not work. You can still pick a file.',
  shutter: 'Take the photo',
} as const;
