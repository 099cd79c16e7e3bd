export const bankAccount = {
  iban: 'IBAN',
  bic: 'BIC',
  holder: 'Account holder',
  status: {
    waiting: 'Not confirmed yet',
    confirmed: 'Confirmed',
    refused: 'Refused',
    replaced: 'Replaced',
    removed: 'Removed',
  },
  enteredBy: 'Entered by {{names, and}} on {{day, day}}',
  checkFirst: 'Call the supplier on a number that you already know, and not on one from the invoice or the mail.',

  enterIban: 'Enter the IBAN',
  notAnIban: 'This is not a valid IBAN. Check it for a wrong or missing character',
  notABic: 'A BIC has 8 or 11 letters and digits, such as COBADEFFXXX. You can leave it empty',
  enterHolder: 'Enter the name under which the bank keeps the account',
  sayWhyRefused: 'Say why you refuse this account',
  nameAccounts: 'Name the accounts to confirm',
  tooManyAccounts: 'Confirm at most {{max, number}} accounts at once',
  ownAccount: 'This is the company’s own account',
  ownEntry: 'You entered this account, so someone else must confirm it',
  needsAdministrator: 'No administrator entered this account, so an administrator must confirm it',
  changedMeanwhile: 'This is no longer the supplier’s bank account. Look at it again',

  stuck: {
    alone:
      'Nobody can confirm this account. An administrator must give a second person the role Administrator, Finance or Final approver.',
    noAdministrator:
      'Nobody can confirm this account, because that takes an administrator who did not enter it. Remove it, and have an administrator enter it again.',
    corrected:
      'Nobody can confirm this account, because everyone who could has entered a part of it. Remove it, and have one person enter it again.',
  },
  warning: {
    replaces: 'This is a change. The account that was confirmed before is {{iban}}.',
    sameIban: 'This IBAN was confirmed before, with {{holder}} as its holder.',
    otherCountry: 'The new account is in another country.',
    refusedBefore: 'This IBAN was refused before: {{reason}}',
    shared: 'The same IBAN is entered for {{names, and}}.',
  },
} as const;
