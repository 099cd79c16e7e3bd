export const categoriesPage = {
  addCategory: 'Add category',
  newTitle: 'New category',
  drawerSubtitle: 'Requesters choose one for each request',
  activeHint: 'New requests cannot use a deactivated category.',
  emptyTitle: 'No categories yet',
  emptyHint:
    'List what your company buys, such as Software or Travel. Requesters then choose one, and rules and reports can go by it.',
} as const;
