export const apiKey = {
  paused: 'This key was paused by a restore from a backup. An administrator can resume it under Integrations',
  tooMany: 'There can be at most {{max}} keys. Revoke one first',
  alreadyInUse: 'This key was created before, and is in use',
  only: {
    read: 'This API key only reads requests, reports, exports and the company’s lists',
    add_invoices: 'This API key only adds incoming invoices',
  },
} as const;
