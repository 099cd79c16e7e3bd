export const file = {
  tooManyOnRequest: 'A request can have at most {{max}} files',
  empty: 'The file is empty',
  notYoursToDelete: 'Only its owner or an administrator can delete a file',
  tooManyPrivate: 'You can keep at most {{max}} files outside requests. Delete some first',
  needsName: 'The file needs a name',
  gone: 'This file is no longer available. Attach it again',
} as const;
