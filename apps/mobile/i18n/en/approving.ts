export const approving = {
  warnings: {
    title: 'Warnings',
    open: 'Open {{number}}',
  },
} as const;
