export const migration = {
  tooNew: {
    data: 'This data is from a newer release of Countersign, so install that release or a later one.',
    backup: 'This backup is from a newer release of Countersign, so install that release or a later one.',
  },
  failed: 'Migration {{name}} failed, and the data is as it was: {{reason}}.',
  oneFailed: 'One of the migrations from {{name}} to {{last}} failed, and the data is as it was: {{reason}}.',
} as const;
