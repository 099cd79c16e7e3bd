export const listExport = {
  audit: {
    when: 'When (UTC)',
    who: 'Who',
    kind: 'Kind',
    record: 'Record',
    field: 'Field',
    oldValue: 'Old value',
    newValue: 'New value',
  },
  deputies: {
    away: 'Away',
    deputy: 'Deputy',
    firstDay: 'First day',
    lastDay: 'Last day',
    roles: 'Stands in as',
    lentAuthority: 'Lent authority',
  },
  problems: {
    row: 'Row',
    problem: 'Problem',
  },
} as const;
