export const storedData = {
  wrongKey:
    '{{source}} is not the key that sealed these records. Put the right one in SECRET_KEY or secret.key; if it is lost, see “countersign restore --help”.',
  missingKey:
    'The key that sealed these records is missing. Put the right one in SECRET_KEY or secret.key; if it is lost, see “countersign restore --help”.',
  damagedKeyFile: '{{path}} is damaged and must be restored from a backup',
  keyFileNotMade: '{{path}} cannot be made',
  noneInDatabase:
    'There is no installation in this PostgreSQL database. Check DATABASE_URL, or start one with “countersign serve”.',
  noneInFolder: 'There is no installation in {{dataDir}}. Check DATA_DIR, or start one with “countersign serve”.',
  needsUpgrade: 'This data is from an earlier release. Start “countersign serve” once to upgrade it.',
} as const;
