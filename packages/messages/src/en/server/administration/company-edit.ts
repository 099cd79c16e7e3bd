export const companyEdit = {
  chooseActivePerson: 'Choose an active person',
  choosePerson: 'Choose a person from the list',
  emailTaken: '{{name}} already has this e-mail address',
  taxNumberTakenTwice: '{{name}} and {{other}} both have this tax number',
  taxNumberTaken: '{{name}} already has this tax number',
  supplierNameTaken: 'There is already a supplier of this name. Give both a tax number with digits to tell them apart',
  codeInUse: 'Requests already use {{code}}, so it cannot change. Deactivate this cost centre and add a new one',
  codeTaken: '{{name}} already has this code',
  budgetForYear: 'budget for {{year}}',
  ownCurrency: '{{currency}} is the company’s own currency',
} as const;
