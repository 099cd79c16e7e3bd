import { messageMaker, verbatim, type Message } from '@countersign/messages';
import type { mailFailure } from '@countersign/messages/en/server';
import type { NodemailerError } from 'nodemailer';
import { reasonOf } from '../failure-reason';
import type { MailFailure } from './mail-types';

/** Like the server's `msg`, whose module would load the translator and all of core into the mail thread. */
export const mailMsg = messageMaker<{ mailFailure: typeof mailFailure }>();

/** A failure that we describe ourselves. `permanent` means, as on Nodemailer's errors, that another try will not help. */
export class MailError extends Error {
  constructor(
    readonly reason: Message,
    readonly permanent = false,
  ) {
    super(reason.code);
  }
}

export interface FailedTry extends MailFailure<Message> {
  /** The mail server answered with a 4xx code. */
  deferred?: boolean;
  /** The mail server said that the address or its mailbox is at fault. */
  badAddress?: boolean;
}

/** The enhanced status codes for a bad or full mailbox (RFC 3463 and 7505). */
const BAD_ADDRESS = /^\d+[ -][45]\.(1\.([1-36]|10)|2\.[12])\b/;

/** Many servers keep a complaint about the sender until they have seen the recipient or the message. */
const ABOUT_THE_SENDER =
  /^(421|432|53\d)|relay|authenticat|sender|send ?as|client host|submission|\brate\b|throttl|too (many|much)|sending (limit|quota)/i;

/** Works out whether the mail may have arrived, is worth another try, and is the only one affected. */
export function classify(error: unknown, messageSent: boolean): FailedTry {
  const reason = error instanceof MailError ? error.reason : verbatim(reasonOf(error));
  const { response = '', responseCode, command, permanent } = error as Partial<NodemailerError>;
  if (!responseCode)
    return messageSent ? { state: 'unconfirmed', reason } : { state: 'failed', reason, temporary: !permanent };

  const badAddress = command === 'RCPT TO' && BAD_ADDRESS.test(response);
  const aboutTheSender = ABOUT_THE_SENDER.test(response.replace(/\S+/g, (word) => (word.includes('@') ? '' : word)));
  const onlyThisMail = badAddress || ((command === 'RCPT TO' || messageSent) && !aboutTheSender);
  const deferred = responseCode < 500;
  return { state: 'failed', reason, temporary: deferred, deferred, badAddress, onlyThisMail };
}
