export const timeline = {
  title: 'Timeline',
  now: 'Now',
  showAll: 'Show all {{count}} entries',
  replyBy: 'reply by {{day}}',
  dueOn: 'due {{day}}',
} as const;
