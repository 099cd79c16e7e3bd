import type { Message } from '@countersign/messages';
import type { MailState } from './vocabulary';

export interface MailProblem {
  state: Extract<MailState, 'failed' | 'unconfirmed'>;
  reason: string;
  /** Missing if the reason is in the mail server's own words. */
  wording?: Message;
}
