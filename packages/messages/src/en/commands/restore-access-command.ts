export const restoreAccessCommand = {
  description: 'make someone an active administrator',
  emailArgument: 'the address to which their sign-in codes go',
  nameOption: 'their name, if they have no account yet',
  help: `
For when no administrator can sign in. The change goes into the audit log, and
is mailed to the other administrators.

Examples:
  countersign restore-access ada@example.com
  countersign restore-access new.admin@example.com --name "Noor Haddad"

If company sign-in is what fails, see “countersign enable-codes”.`,
  badInput: '{{problem}}.',
  unknownAddress: 'Nobody has the address {{email}}. To add them as a new person, give --name.',
  empty: `This installation is empty. Create the company first:

  {{command}}`,
  mailFailed: 'A mail could not be sent: {{reason}}',
  done: '{{email}} is now an administrator, and can sign in at {{publicUrl}}/console/',
  unchanged: '{{email}} is already an administrator, and can sign in at {{publicUrl}}/console/',
} as const;
