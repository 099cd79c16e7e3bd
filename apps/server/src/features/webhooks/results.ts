import { STATUS_CODES } from 'node:http';
import { ForbiddenAddress } from './address-guard';

/** How one try ended. The sentence holds nothing that the receiver wrote. */
export interface SendResult {
  delivered: boolean;
  sentence: string;
}

export const undelivered = (sentence: string): SendResult => ({ delivered: false, sentence });

export function resultOfAnswer(status: number): SendResult {
  const answered = `The receiver answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
  if (status >= 300 && status < 400) return undelivered(`${answered}. Redirects are not followed`);
  return { delivered: status >= 200 && status < 300, sentence: answered };
}

const SENTENCES_BY_CODE: [RegExp, string][] = [
  [/^(ENOTFOUND|EAI_)/, 'The receiver’s name could not be found'],
  [/^ECONNREFUSED/, 'The receiver refused the connection'],
  [/^(ECONNRESET|EPIPE)/, 'The receiver closed the connection without an answer'],
  [/CERT|^UNABLE_TO_/, 'The receiver’s certificate is not trusted'],
  [/^(EPROTO|ERR_SSL|ERR_TLS)/, 'No secure connection could be made'],
  [/^HPE_/, 'The receiver’s answer was not HTTP'],
];

export function resultOfFailure(failure: unknown): SendResult {
  if (failure instanceof ForbiddenAddress) return undelivered(failure.message);
  const code = failure instanceof Error && 'code' in failure ? String(failure.code) : '';
  return undelivered(SENTENCES_BY_CODE.find(([codes]) => codes.test(code))?.[1] ?? 'The receiver could not be reached');
}
