export const drafts = {
  saved: 'Draft saved on this device',
  delete: 'Delete draft',
  notSaved: 'The draft could not be saved. Is the device’s storage full?',
  deleteTitle: 'Delete this draft?',
  deleteText: 'It is only on this device, and cannot be brought back.',
  title: 'Drafts on this device',
  untitled: 'Untitled request',
  savedAgo: 'Saved {{age}}',
} as const;
