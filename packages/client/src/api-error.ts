import { Problem } from '@countersign/core';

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
    return new ApiError({ status: 0, code: 'timeout', detail: 'The server took too long to answer' });
  }

  static unreachable(): ApiError {
    return new ApiError({ status: 0, code: 'unreachable', detail: 'The server cannot be reached' });
  }

  /** An error page that is not ours comes from a proxy or a captive portal, so the server was not reached. */
  static fromReply(body: unknown): ApiError {
    const problem = Problem.safeParse(body);
    return problem.success ? new ApiError(problem.data) : ApiError.unreachable();
  }
}
