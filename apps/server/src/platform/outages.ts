/** What is wrong with the server for now, through no fault of the caller's or of the program's. */
export const OUTAGES = {
  disk_full: {
    status: 507,
    detail: 'The server’s disk is full, so this was not saved. Tell an administrator, and try again later',
  },
  files_unavailable: {
    status: 503,
    detail: 'The server cannot reach its stored files. Tell an administrator, and try again later',
  },
  database_unavailable: { status: 503, detail: 'The server cannot reach its database. Try again in a moment' },
  overloaded: { status: 503, detail: 'The server has too much to do. Try again in a moment' },
  stopping: { status: 503, detail: 'The server is restarting. Try again in a moment' },
};

type OutageCode = keyof typeof OUTAGES;

export class Outage extends Error {
  constructor(readonly code: OutageCode) {
    super(OUTAGES[code].detail);
  }
}

/**
 * How the system, SQLite and PostgreSQL say so, matched against `code syscall message`. Words count too, because
 * some errors have no code. On the way from a thread, PostgreSQL's lose their code and SQLite's their words.
 */
const SIGNS: [OutageCode, RegExp][] = [
  ['disk_full', /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100) |No space left on device$/],
  ['database_unavailable', /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)\w*|0800\d|57P0\d|53300|25006) /],
  ['database_unavailable', /^(ECONNREFUSED|ETIMEDOUT|ECONNRESET (read|write)|EPIPE|\w+ (connect|getaddrinfo)) /],
  ['database_unavailable', /^- - (Connection terminated|terminating connection|timeout exceeded|.* not queryable$)/],
  ['files_unavailable', /^(ENOENT|ENOTDIR|EACCES|EPERM|EROFS|EIO|ESTALE|ENOTCONN) /],
];

export function outageBehind(failure: unknown): OutageCode | undefined {
  if (failure instanceof Outage) return failure.code;
  const { code = '-', syscall = '-', message = '' } = Object(failure) as Partial<NodeJS.ErrnoException>;
  return SIGNS.find(([, sign]) => sign.test(`${code} ${syscall} ${message}`))?.[0];
}
