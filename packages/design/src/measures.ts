export const TEXT_SIZES = ['normal', 'large'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/** Font size and line height. */
export const TYPE_SCALE = {
  amount: { normal: [28, 34], large: [32, 40] },
  title: { normal: [19, 25], large: [23, 30] },
  section: { normal: [16, 22], large: [19, 26] },
  body: { normal: [15, 21], large: [18, 25] },
  small: { normal: [13, 18], large: [16, 22] },
  caption: { normal: [12, 16], large: [14, 19] },
} as const satisfies Record<string, Record<TextSize, readonly [number, number]>>;

export const RADII = { banner: 12, card: 16, sheet: 24 } as const;
export const TOUCH_AREA = 44;
export const MOTION_MS = 200;

/** For light mode; dark mode draws a line instead. */
export const SHADOWS = {
  card: '0 4px 12px rgba(42, 22, 84, 0.08)',
  bar: '0 4px 18px rgba(42, 22, 84, 0.14)',
} as const;
