import { Problem } from '@countersign/core';
import type { SharedCatalogue } from '@countersign/messages';
import { general } from '@countersign/messages/en/general';

let catalogue = { general };

/** Sets the language of the two errors that the client words itself. The default is English. */
export function setApiErrorLanguage(readersCatalogue: SharedCatalogue): void {
  catalogue = readersCatalogue;
}

/** A call that failed. `status` is 0 when no answer came, with the code `timeout` or `unreachable`. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly errors: NonNullable<Problem['errors']>;

  constructor({ status, code, detail, errors = [] }: Problem) {
    super(detail);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.errors = errors;
  }

  static timeout(): ApiError {
    return noAnswer('timeout');
  }

  static unreachable(): ApiError {
    return noAnswer('unreachable');
  }

  /** An error page that is not ours comes from a proxy or a captive portal, so the server was not reached. */
  static fromReply(body: unknown): ApiError {
    const problem = Problem.safeParse(body);
    return problem.success ? new ApiError(problem.data) : ApiError.unreachable();
  }
}

/** It is worded when it is read, because a program's first call can fail before its catalogue has arrived. */
function noAnswer(code: 'timeout' | 'unreachable'): ApiError {
  const get = () => catalogue.general.noAnswer[code];
  return Object.defineProperty(new ApiError({ status: 0, code, detail: get() }), 'message', { get });
}

export function hasStatus(failure: unknown, status: number): boolean {
  return failure instanceof ApiError && failure.status === status;
}

/** No answer came, or the server was busy or failed, so the same call may work next time. */
export function isWorthRetrying(failure: unknown): boolean {
  return (
    failure instanceof ApiError && (failure.status === 0 || failure.code === 'too_many_calls' || failure.status >= 500)
  );
}
