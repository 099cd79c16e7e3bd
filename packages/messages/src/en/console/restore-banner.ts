export const restoreBanner = {
  confirmTitle: 'Have the records been checked?',
  confirmBody: 'This removes the notice for everyone. The audit log keeps the backup’s date and the skipped numbers.',
  confirm: 'Remove notice',
  markChecked: 'Mark as checked',
  restored: 'The records were restored from a backup of {{time}}.',
  missing: 'What happened between then and {{time}} is missing, and the numbers {{numbers}} are skipped.',
  resume: 'Under {{link}}, resume the API keys and webhooks that you still use.',
  integrations: 'Integrations',
  checkFirst: 'Before you order or pay, check that it has not been done already.',
} as const;
