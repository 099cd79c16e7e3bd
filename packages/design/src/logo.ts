/** A C with a tick leaving its opening, drawn as one round stroke. */
export const LOGO = {
  viewBox: '0 0 64 64',
  strokeWidth: 7,
  path: 'M41 10.5A24 24 0 1 0 52 42M21 32l9 9 26-24',
} as const;
