export const profile = {
  signOut: 'Sign out',
  department: 'Department',
  limit: 'Approval limit',
  activeSessions: '{{count}} active',
  viewOnly: 'View only',
  unlimited: 'Unlimited',
} as const;
