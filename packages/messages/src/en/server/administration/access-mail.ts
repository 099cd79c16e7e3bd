export const accessMail = {
  unlimited: 'unlimited',
  noPhone: 'none',
  changed: {
    roles: 'Roles: now {{now}}; was {{was}}.',
    approvalLimit: 'Approval limit: now {{now}}; was {{was}}.',
    email: 'E-mail address: now {{now}}; was {{was}}.',
    phone: 'Phone number: now {{now}}; was {{was}}.',
  },
  given: {
    roles: 'Roles: {{value}}.',
    approvalLimit: 'Approval limit: {{value}}.',
    email: 'E-mail address: {{value}}.',
    phone: 'Phone number: {{value}}.',
  },
  added: 'Added as a new person.',
  heading: '{{name}}’s access was changed',
  person: '{{name}}. {{changes}}',
  others: 'The audit log lists the others.',
  headingForMany_one: '{{count}} person’s access was changed',
  headingForMany_other: '{{count}} people’s access was changed',
  changedBy: 'Changed by {{name}}. If this looks wrong, tell an administrator.',
  changedOnServer: 'Changed on the server. If this looks wrong, tell an administrator.',
} as const;
