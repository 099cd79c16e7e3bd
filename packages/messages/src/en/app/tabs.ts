export const tabs = {
  Home: 'Home',
  Requests: 'Requests',
  Notifications: 'Notifications',
  Profile: 'Profile',
  withUnread: '{{name}}, {{count}} unread',
} as const;
