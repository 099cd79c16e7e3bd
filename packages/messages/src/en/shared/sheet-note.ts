export const sheetNote = {
  noBudgets: 'No budgets are imported. If “{{header}}” has them, match that column to Budget',
  severalYears: 'These budgets are for {{years, and}}',
  unclearYear: '“{{header}}” could mean two financial years, so it is left out. Write its year like {{example}}',
  otherYears: 'These budgets are for {{years, and}}. Those for {{thisYear}} stay as they are',
  encoding: 'The file is read as Western European text. If “{{text}}” looks wrong, choose another encoding',
  oldRates: 'Rates of {{date, day}} are more than {{days}} days old, so they are marked as old',
  hiddenRows_one: '{{count, number}} hidden row is left out',
  hiddenRows_other: '{{count, number}} hidden rows are left out',
  linksLeftOut_one: '{{count, number}} link is not a web address, so its line is added without it',
  linksLeftOut_other: '{{count, number}} links are not web addresses, so their lines are added without them',
  unknownLanguages: 'Countersign does not know {{names, or}} as a language, so the language is left out in those rows',
  hiddenColumn: 'The hidden column “{{header}}” is read',
  columnDiffers: {
    more: {
      rows_one:
        'In row {{rows, list}}, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} more',
      rows_other:
        'In rows {{rows, list}}, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} more',
      manyRows:
        'In rows {{rows, list}} and more, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} more',
    },
    less: {
      rows_one:
        'In row {{rows, list}}, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} less',
      rows_other:
        'In rows {{rows, list}}, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} less',
      manyRows:
        'In rows {{rows, list}} and more, “{{heading}}” says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} less',
    },
  },
  rowDiffers: {
    more: {
      plain:
        'Row {{row}} says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} more',
      labelled:
        'Row {{row}} (“{{label}}”) says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} more',
    },
    less: {
      plain:
        'Row {{row}} says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} less',
      labelled:
        'Row {{row}} (“{{label}}”) says {{stated, money}}, but quantity × unit price comes to {{calculated, money}}, which is {{difference, money}} less',
    },
  },
  discountTotal: {
    rows_one: '“{{heading}}” ({{total, money}} in row {{rows, list}}) is not taken off the unit prices',
    rows_other: '“{{heading}}” ({{total, money}} in rows {{rows, list}}) is not taken off the unit prices',
    manyRows: '“{{heading}}” ({{total, money}} in rows {{rows, list}} and more) is not taken off the unit prices',
  },
  discountCells: {
    rows_one: '“{{heading}}” ({{cells, list}} in row {{rows, list}}) is not taken off the unit prices',
    rows_other: '“{{heading}}” ({{cells, list}} in rows {{rows, list}}) is not taken off the unit prices',
    manyRows: '“{{heading}}” ({{cells, list}} in rows {{rows, list}} and more) is not taken off the unit prices',
  },
  otherCurrency: 'The file has amounts in {{other}}, and they are not converted to {{currency}}',
  totalLeftOut: {
    plain: 'Row {{row}} looks like a total, so it is left out',
    labelled: 'Row {{row}} (“{{label}}”) looks like a total, so it is left out',
  },
  totalKept: {
    plain: 'Row {{row}} looks like a total, but is kept',
    labelled: 'Row {{row}} (“{{label}}”) looks like a total, but is kept',
  },
  possibleBudgetTotal: {
    plain: 'Row {{row}} has the sum of the other budgets. If it is a total, take it out of the file',
    labelled: 'Row {{row}} (“{{label}}”) has the sum of the other budgets. If it is a total, take it out of the file',
  },
  possibleLineTotal: {
    plain: 'Row {{row}} may be the total of the line above. It is added as a line, so remove it if it is a total',
    labelled:
      'Row {{row}} (“{{label}}”) may be the total of the line above. It is added as a line, so remove it if it is a total',
  },
} as const;
