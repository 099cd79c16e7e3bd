import type { MailState } from './vocabulary';

export interface MailProblem {
  state: Extract<MailState, 'failed' | 'unconfirmed'>;
  reason: string;
}
