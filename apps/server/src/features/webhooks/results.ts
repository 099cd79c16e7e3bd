import { STATUS_CODES } from 'node:http';
import type { Message } from '@countersign/messages';
import { msg } from '../../platform/messages';
import { toStoredReason } from '../../platform/stored-messages';
import { ForbiddenAddress } from './address-guard';

/** How one try ended. The reason holds nothing that the receiver wrote. */
export interface SendResult {
  delivered: boolean;
  /** As it is stored. */
  reason: string;
}

export const undelivered = (reason: Message): SendResult => ({ delivered: false, reason: toStoredReason(reason) });

export function resultOfAnswer(status: number): SendResult {
  const answer = { status: `${status} ${STATUS_CODES[status] ?? ''}`.trim() };
  if (status >= 300 && status < 400) return undelivered(msg('webhook.result.redirected', answer));
  return { delivered: status >= 200 && status < 300, reason: toStoredReason(msg('webhook.result.answered', answer)) };
}

const REASONS_BY_CODE: [RegExp, Message][] = [
  [/^(ENOTFOUND|EAI_)/, msg('webhook.result.unknownHost')],
  [/^ECONNREFUSED/, msg('webhook.result.refused')],
  [/^(ECONNRESET|EPIPE)/, msg('webhook.result.closed')],
  [/CERT|^UNABLE_TO_/, msg('webhook.result.badCertificate')],
  [/^(EPROTO|ERR_SSL|ERR_TLS)/, msg('webhook.result.noTls')],
  [/^HPE_/, msg('webhook.result.notHttp')],
];

export function resultOfFailure(failure: unknown): SendResult {
  if (failure instanceof ForbiddenAddress) return undelivered(failure.reason);
  const code = failure instanceof Error && 'code' in failure ? String(failure.code) : '';
  const reason = REASONS_BY_CODE.find(([codes]) => codes.test(code))?.[1];
  return undelivered(reason ?? msg('webhook.result.unreachable'));
}
