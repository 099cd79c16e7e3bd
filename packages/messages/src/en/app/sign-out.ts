export const signOut = {
  title: 'Sign out?',
  removeDrafts_one: 'Remove my draft from this device',
  removeDrafts_other: 'Remove my {{count}} drafts from this device',
  draftsStay: 'Drafts that you leave here wait until you sign in again.',
  draftsGo: 'Drafts are stored nowhere else, so this cannot be undone.',
  unconfirmed:
    'You are signed out here, but the server has not confirmed it yet. The app keeps trying while it is open.',
} as const;
