export const profile = {
  signOut: 'Sign out',
  department: 'Department',
  limit: 'Approval limit',
  activeSessions_one: '{{count}} active',
  activeSessions_other: '{{count}} active',
  language: 'Language',
  languageText: 'For all your devices, and for your mail.',
  viewOnly: 'View only',
  unlimited: 'Unlimited',
} as const;
