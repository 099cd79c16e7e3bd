export const httpProblem = {
  idempotencyHeader: 'Use 1 to 200 ASCII characters',
  badCursor: 'Use the nextCursor of the previous page',
  tooLarge: 'A body can be at most 1 MB',
  notJson: 'Send the body as application/json',
  malformed: 'This call could not be read',
  wrongType: 'Send a value of the type “{{type}}”',
  serverError: 'Something went wrong on the server. Try again in a moment',
  outage: {
    disk_full: 'The server’s disk is full, so this was not saved. Tell an administrator, and try again later',
    files_unavailable: 'The server cannot reach its stored files. Tell an administrator, and try again later',
    database_unavailable: 'The server cannot reach its database. Try again in a moment',
    overloaded: 'The server has too much to do. Try again in a moment',
    stopping: 'The server is restarting. Try again in a moment',
  },
  page: {
    title: 'That did not work',
    detail: '{{detail}}.',
    advice: 'Reload this page to try again.',
  },
} as const;
