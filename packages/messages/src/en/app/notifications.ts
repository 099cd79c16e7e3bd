export const notifications = {
  today: 'Today',
  earlier: 'Earlier',
  markAll: 'Mark all read',
  unreadCount_one: '{{count, number}} unread',
  unreadCount_other: '{{count, number}} unread',
  empty: 'No notifications yet',
  emptyText: 'You will hear here when a request needs you, or one of yours moves on.',
  unread: 'Unread',
} as const;
