export const tabs = {
  Home: 'Home',
  Requests: 'Requests',
  Notifications: 'Notifications',
  Profile: 'Profile',
  withUnread_one: '{{name}}, {{count}} unread',
  withUnread_other: '{{name}}, {{count}} unread',
} as const;
