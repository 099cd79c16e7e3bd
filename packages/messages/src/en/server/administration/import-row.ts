export const importRow = {
  repeated: {
    users: 'Same e-mail address as row {{row}}',
    suppliers: 'Same supplier as row {{row}}',
    'cost-centres': 'Same code as row {{row}}',
    'exchange-rates': 'Same currency as row {{row}}',
    'ledger-accounts': 'Same code as row {{row}}',
    'tax-codes': 'Same code as row {{row}}',
    'creditor-numbers': 'Same supplier as row {{row}}',
    categories: 'Same name as row {{row}}',
    'review-rules': 'Same name, category and cost centre as row {{row}}',
    'bank-accounts': 'Same supplier as row {{row}}. A supplier has only one account',
  },
  unknownPerson: 'No user has the name or e-mail address “{{text}}”',
  unknownSupplier: 'No single supplier matches “{{text}}”. Check its name and tax number, or have it added first',
  severalPeople: 'Several users are called {{text}}. Write the e-mail address',
  oneOwner: 'A cost centre has only one owner',
  unknownCategory: 'There is no category “{{text}}”. Add it first, or leave the cell empty for every category',
  severalRules:
    'Several rules match this row. Give its category, cost centre and amount, or edit the rule in the console',
  confirmStepDown: 'This row takes away your own Administrator role. Correct it, or confirm that you step down',
  stepDown: 'Row {{row}} takes away your own Administrator role',
  olderRates: 'The file’s rates are older than those that they replace: {{currencies, list}}',
} as const;
