export const theme = {
  modes: {
    light: 'Light',
    dark: 'Dark',
    system: 'Follow system',
  },
  accents: {
    purple: 'Purple',
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    orange: 'Orange',
    rose: 'Rose',
  },
  sizes: {
    normal: 'Normal',
    large: 'Large',
  },
  title: 'Theme',
  atOnce: 'Changes apply at once',
  mode: 'Mode',
  accent: 'Accent colour',
  textSize: 'Text size',
  preview: 'Preview',
} as const;
