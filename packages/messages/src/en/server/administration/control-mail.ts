export const controlMail = {
  heading_one: 'A spending control was changed',
  heading_other: '{{count}} spending controls were changed',
  changedBy:
    'Changed by {{name}}. Administrators and finance are told of such changes because they affect what can be approved and paid.',
  changedOnServer:
    'Changed on the server. Administrators and finance are told of such changes because they affect what can be approved and paid.',
} as const;
