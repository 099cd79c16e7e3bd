import { t } from './english';

/** A temporary failure of the server that is neither the caller's mistake nor a bug. */
type OutageCode = 'disk_full' | 'files_unavailable' | 'database_unavailable' | 'overloaded' | 'stopping';

export class Outage extends Error {
  constructor(readonly code: OutageCode) {
    super(t(`httpProblem.outage.${code}`));
  }
}

/**
 * Errors of the system, SQLite and PostgreSQL, matched against `code syscall message`. Both code and message are
 * needed: an error from another thread loses its code if it is PostgreSQL's, and its message if it is SQLite's.
 */
const ERROR_PATTERNS: [OutageCode, RegExp][] = [
  ['disk_full', /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100) |No space left on device$/],
  ['database_unavailable', /^(SQLITE_(BUSY|IOERR|CANTOPEN|READONLY)\w*|0800\d|57P0\d|53300|25006) /],
  ['database_unavailable', /^(ECONNREFUSED|ETIMEDOUT|ECONNRESET (read|write)|EPIPE|\w+ (connect|getaddrinfo)) /],
  ['database_unavailable', /^- - (Connection terminated|terminating connection|timeout exceeded|.* not queryable$)/],
  ['files_unavailable', /^(ENOENT|ENOTDIR|EACCES|EPERM|EROFS|EIO|ESTALE|ENOTCONN) /],
];

export function outageBehind(failure: unknown): OutageCode | undefined {
  if (failure instanceof Outage) return failure.code;
  const { code = '-', syscall = '-', message = '' } = Object(failure) as Partial<NodeJS.ErrnoException>;
  return ERROR_PATTERNS.find(([, pattern]) => pattern.test(`${code} ${syscall} ${message}`))?.[0];
}
