export const ledgerArchive = {
  missing: '{{path}} has been deleted or lost since the export.',
  changed: '{{path}} is not the file that was uploaded.',
} as const;
