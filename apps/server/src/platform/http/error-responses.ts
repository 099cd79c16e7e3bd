import { STATUS_CODES } from 'node:http';
import { Writable } from 'node:stream';
import type { Problem, RefusalCode } from '@countersign/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import type { Translator } from '../messages';
import { Outage, outageBehind } from '../outages';
import { sendPage } from '../pages/page';
import { errorPage } from './error-page';
import { issueText } from './issue-text';
import { translatorForCall } from './language';
import { Refused } from './refused';

/** Any other refusal is a 422. */
const STATUSES: Partial<Record<RefusalCode, number>> = {
  not_signed_in: 401,
  sign_in_failed: 401,
  cross_site: 403,
  own_request: 403,
  not_allowed: 403,
  above_limit: 403,
  already_signed: 403,
  own_entry: 403,
  own_authority: 403,
  not_found: 404,
  stale_version: 409,
  file_too_large: 413,
  file_type_not_allowed: 415,
  too_many_calls: 429,
  daily_upload_limit: 429,
};

const MOST_ERRORS = 50;
const RETRY_AFTER_SECONDS = 5;

function fieldOf(issue: ZodError['issues'][number]): string {
  return [...issue.path, ...(issue.code === 'unrecognized_keys' ? issue.keys.slice(0, 1) : [])].join('.');
}

function describe(t: Translator, failure: FastifyError | Refused | ZodError): Problem {
  if (failure instanceof Refused) {
    const { code, path } = failure.refusal;
    const message = t(failure.refusal.message);
    return { status: STATUSES[code] ?? 422, code, detail: message, errors: path ? [{ path, message }] : undefined };
  }
  if (failure instanceof ZodError) {
    const errors = failure.issues
      .slice(0, MOST_ERRORS)
      .map((issue) => ({ path: fieldOf(issue), message: issueText(t, issue) }));
    const [detail = ''] = errors.map(({ path, message }) => (path ? `${message} (${path})` : message));
    return { status: 422, code: 'invalid', detail, errors };
  }
  const status = failure.statusCode ?? 500;
  if (status === 413) return { status, code: 'too_large', detail: t('httpProblem.tooLarge') };
  if (status === 415) return { status, code: 'unsupported_type', detail: t('httpProblem.notJson') };
  if (status < 500)
    return { status: 422, code: 'invalid', detail: t.language === 'en' ? failure.message : t('httpProblem.malformed') };
  const code = outageBehind(failure);
  if (code) return { status: code === 'disk_full' ? 507 : 503, detail: t(`httpProblem.outage.${code}`), code };
  return { status: 500, code: 'server_error', detail: t('httpProblem.serverError') };
}

/** Drops one chunk per turn of the event loop, so that refused uploads do not crowd out other calls. */
const discarding = () => new Writable({ write: (_chunk, _encoding, next) => setImmediate(next) });

const isCutShort = (failure: Error) =>
  failure.name === 'AbortError' || ('code' in failure && failure.code === 'ERR_STREAM_PREMATURE_CLOSE');

export function sendProblem(
  failure: FastifyError | Refused | ZodError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const t = translatorForCall(request);
  const problem = describe(t, failure);
  request.problemCode = problem.code;
  // A browser reads no answer until it has sent the whole of its upload.
  if (!request.raw.complete) request.raw.unpipe().pipe(discarding());
  // Fastify would hang up on one that is too large, and its sender might never read why.
  if (problem.code === 'too_large' && reply.raw.shouldKeepAlive) void reply.header('connection', 'keep-alive');

  const callerLeft = request.socket.destroyed && isCutShort(failure);
  if (problem.status >= 500 && !(failure instanceof Outage) && !callerLeft)
    request.log.error({ err: failure }, 'A call failed');
  const passesSoon = problem.status === 503 || problem.code === 'too_many_calls';
  if (passesSoon) void reply.header('retry-after', RETRY_AFTER_SECONDS);
  if ((passesSoon || problem.status >= 500) && request.headers.accept?.startsWith('text/html'))
    return void sendPage(reply, problem.status, errorPage(t, problem.detail));
  void reply
    .code(problem.status)
    .header('x-request-id', request.id)
    .type('application/problem+json; charset=utf-8')
    .send(JSON.stringify({ title: STATUS_CODES[problem.status], ...problem }));
}
