export const importCommand = {
  sentence: '{{text}}.',
  columnsLeftOut: 'Columns left out: {{headers, list}}.',
  keepRow: '{{message}}. To keep it, add --keep-rows {{row}}.',
  cellProblem: 'Row {{row}}, {{column}}: {{message}}.',
  rowProblem: 'Row {{row}}: {{message}}.',
  choose: 'Choose with {{option}}: {{values, or}}.',
  summary_one:
    '{{created, number}} new, {{updated, number}} updated, {{unchanged, number}} unchanged, {{count, number}} problem.',
  summary_other:
    '{{created, number}} new, {{updated, number}} updated, {{unchanged, number}} unchanged, {{count, number}} problems.',
  moreProblems: 'Add --json to see the other problems.',
  savedGoodRows: 'Saved, without the rows that have problems.',
  saved: 'Saved.',
  dryRun: 'Nothing was saved, because this is a dry run.',
  notSaved: 'Nothing was saved.',
  reading: 'Reading the file',
  checking: 'Checking',
  importing: 'Importing',
  invalidOption: '{{option}}: {{problem}}.',
  mailFailed: 'A mail could not be sent: {{reason}}',
  noCompany: 'This installation is empty. Create the company first:\n\n  {{example}}',
  invoices: {
    description: 'add suppliers’ invoices, for finance to record in the console',
    files: 'PDFs, XML invoices, pictures, or ZIPs or folders of them',
    options: '\nIt takes --dry-run and --json. The exit code is 1 when a file cannot be read.',
    problem: '{{name}}: {{message}}',
    noFinding: '{{name}}: no finding.',
    status: { recorded: '{{name}}: recorded before.', dismissed: '{{name}}: dismissed before.' },
    summary: '{{added, number}} new, {{repeated, number}} here already, {{unreadable, number}} unreadable.',
  },
  help: {
    description: 'add or update people, suppliers, cost centres or another list from a spreadsheet',
    kind: 'what the file lists',
    file: 'a CSV or XLSX file, or a ZIP of CSV files',
    dryRun: 'check the file and count the changes, but save nothing',
    skipProblems: 'save the good rows even if others have problems',
    columns: 'match fields to headers that are not recognised',
    sheet: 'the sheet of a workbook, or the file in a ZIP',
    encoding: 'for text that is not Unicode, such as windows-1250',
    decimalMark: 'a point or a comma, for numbers like 1,234',
    dateOrder: 'day-first or month-first, for dates like 01/02/2027',
    budgetYear: 'the year in which the budgets’ financial year starts',
    keepRows: 'keep these rows although they look like totals, such as 5,9',
    json: 'print the result as JSON',
    examples: `
Examples:
  countersign import users staff.xlsx --dry-run
  countersign import suppliers vendors.csv --columns '{"name": "Creditor"}'
  countersign import cost-centres plan.xlsx --sheet Budgets
  countersign import exchange-rates eurofxref.zip --json
  countersign import invoices inbox/*.pdf week.zip

The exit code is 1 when there are problems.`,
  },
} as const;
