export const dossierArchive = {
  tooMany: 'One ZIP holds at most {{max, number}} requests. Filter the list, for example by date',
  indexName: 'Index',
  problemsName: 'MISSING OR CHANGED FILES',
  problemsHeading_one:
    '{{count, number}} file is not as it was uploaded. Ask an administrator to run “countersign verify”.',
  problemsHeading_other:
    '{{count, number}} files are not as they were uploaded. Ask an administrator to run “countersign verify”.',
  problem: {
    missing: 'Missing: the server could not read it',
    changed: 'Changed: it differs from what was uploaded',
  },
  hidden: 'Deleted by its owner after a decision',
  column: {
    path: 'Path',
    note: 'Note',
    uploadedAs: 'Uploaded as',
    uploadedBy: 'Uploaded by',
    uploadedOn: 'Uploaded on',
    bytes: 'Bytes',
    sha256: 'SHA-256',
  },
} as const;
