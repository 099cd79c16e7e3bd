export const loadState = {
  partCrashed: 'This part could not be shown. Anything that you typed is kept.',
  failed: 'This could not be loaded',
} as const;
