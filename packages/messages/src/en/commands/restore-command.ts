export const restoreCommand = {
  signedOut: 'Everyone is signed out, and suppliers’ links no longer work.',
  inviteAgain_one: 'The app asks the buyers of {{count, number}} request to invite suppliers again.',
  inviteAgain_other: 'The app asks the buyers of {{count, number}} requests to invite suppliers again.',
  keys_one: '{{count, number}} API key',
  keys_other: '{{count, number}} API keys',
  webhooks_one: '{{count, number}} webhook',
  webhooks_other: '{{count, number}} webhooks',
  paused: '{{keys}} and {{webhooks}} are paused. Resume those that you still use in the console, under Integrations.',
  skipped: 'The numbers {{numbers}} are skipped, because some may have been given out.',
  missing: 'Whatever happened after {{time}} is missing:',
  wholeWithKey: '{{file}} is whole. It holds {{company}} as of {{time}}, from release {{release}}, with its key.',
  wholeWithoutKey: '{{file}} is whole. It holds {{company}} as of {{time}}, from release {{release}}, without its key.',
  restored: 'Restored {{company}} as of {{time}}: {{requests}} and {{files}}.',
  requests_one: '{{count, number}} request',
  requests_other: '{{count, number}} requests',
  files_one: '{{count, number}} file',
  files_other: '{{count, number}} files',
  resealed: 'The records are sealed under a new key, and the audit log says so.',
  start: 'Start it with “countersign serve”.',
  failed: 'Nothing was restored: {{reason}}.',
  help: {
    description: 'fill an empty installation from a backup',
    file: 'an archive that “countersign backup” wrote',
    check: 'only check that the archive is whole',
    moving: 'keep sessions, links, keys, webhooks and numbering, for a planned move',
    lostKey: 'seal the records again under a new key, because theirs is lost',
    details: `
Stop the server first. A backup of either database restores into either, in the
same release or a later one.

Access may have been revoked, and numbers given out, since the backup. So a
restore ends all sessions and suppliers' links, pauses API keys and webhooks, and
skips request numbers. --moving keeps everything: use it only if the server was
stopped before the backup and has not run since.

Examples:
  countersign restore countersign.tar.gz
  DATABASE_URL=postgres://… countersign restore move.tar.gz --moving
  countersign restore countersign.tar.gz --check

If an installation has lost its key, back it up and restore that with --lost-key.
Whatever was altered before then can no longer be told.`,
  },
} as const;
