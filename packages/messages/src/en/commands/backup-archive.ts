export const backupArchive = {
  progress: {
    copyingFiles: 'Copying files',
    copyingRecords: 'Copying records',
    checking: 'Checking the archive',
    restoring: 'Restoring',
    indexing: 'Rebuilding the search index',
    placingFiles: 'Putting files in place',
  },
  notReplaceable: '{{path}} exists and is not a backup. Name a new file, such as countersign.tar.gz.',
  emptyInstallation: 'This installation is empty, so there is nothing to back up.',
  fileMissing: '{{path}} is missing.',
  fileTooLarge: '{{name}} is too large',
  upgradedMeanwhile: 'the data was upgraded meanwhile',
  damaged: '{{path}} is damaged, or is not a Countersign backup ({{reason}}). Nothing was restored.',
  damage: {
    checksum: 'its checksum is missing or wrong',
    entryTooLarge: 'an entry is too large',
    strangeEntry: 'it holds {{name}}',
    noManifest: 'it has no manifest',
    strangeTable: 'its release had no table “{{table}}”',
  },
  wrongKey:
    'SECRET_KEY is not the key that sealed this backup. The backup holds the right one, so restore without SECRET_KEY.',
  needsKey:
    'This backup needs the SECRET_KEY of the installation that it was taken from. If that is lost, add --lost-key.',
  notEmpty: 'This installation is not empty: it holds {{company}}. Restore into a new DATA_DIR or a new database.',
  serverRunning: 'A server is running on this installation. Stop it, then restore.',
  sealsBefore: 'Under a key that was lost',
  sealsAfter: 'Made again, unchecked',
} as const;
