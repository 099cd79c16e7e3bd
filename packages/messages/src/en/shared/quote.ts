export const quote = {
  fileDeleted: 'One of these files was deleted',
  replyWithinYear: 'Choose a date within a year',
  alreadyInvited: '{{name}} is already invited',
  chooseLaterDate: 'Choose a date after {{day, day}}',
  fileOfOffer: '{{name}} belongs to an offer and cannot be shared',
  noRoomForFile: 'There is no room for another file. Send the quote without it',
  chooseSuppliers: 'Choose at least one supplier',
  typeNumberAlone: 'Type the number alone, such as 950.50 or 950,50',
  tooManySuppliers: 'Invite at most {{max}} suppliers at once',
  wholeOrDecimals: '“{{text}}” could be read two ways. Type {{whole}} for a whole number, or {{text}}0 for decimals',
  ambiguousNumber: '“{{text}}” could be read two ways. Type {{whole}} for a whole number',
  endedByRestore: 'The records were restored from a backup, which ends all suppliers’ links',
  paste: {
    notAPrice: '“{{text}}” is not a price. Leave the row empty for an item without one.',
    severalColumns: 'Paste only the column with the unit prices.',
  },
} as const;
