export const backupCommand = {
  description: 'save everything in one archive, also while the server runs',
  fileArgument: 'the archive to write; an earlier backup of that name is replaced',
  help: `
The archive holds every record, every file and, unless SECRET_KEY is set, the
generated key. It is not encrypted, so guard it as you guard the server.

Examples:
  countersign backup countersign.tar.gz
  countersign backup /var/backups/countersign/$(date +%F).tar.gz

If a file or the key is missing, the rest is saved as <file>.incomplete and the
exit code is 1.`,
  failed: 'No backup was made: {{reason}}.',
  saved: 'Saved {{requests}} and {{files}} in {{path}} ({{megabytes}} MB).',
  requests_one: '{{count, number}} request',
  requests_other: '{{count, number}} requests',
  files_one: '{{count, number}} file',
  files_other: '{{count, number}} files',
  keyLeftOut: 'SECRET_KEY is not in the archive. A restore needs it too.',
  incomplete: 'This backup is incomplete. “countersign verify” says more.',
} as const;
