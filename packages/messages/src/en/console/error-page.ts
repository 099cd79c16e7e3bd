export const errorPage = {
  toOverview: 'Go to the overview',
  forbiddenTitle: 'Your roles do not open this page',
  forbiddenHint: 'Ask an administrator if you need it.',
  notFoundTitle: 'There is no such page',
  notFoundHint: 'Check the address, or start again from the overview.',
  crashedTitle: 'This page could not be shown',
  crashedHint:
    'If you were filling in a form, open it again and you will find what you typed. If the page keeps failing, reload it, since Countersign may just have been updated.',
} as const;
