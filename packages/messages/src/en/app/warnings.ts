export const warnings = {
  title: 'Warnings',
  open: 'Open {{number}}',
} as const;
