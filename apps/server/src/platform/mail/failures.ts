import type { NodemailerError } from 'nodemailer';
import { reasonOf } from '../operator-error';
import type { MailFailure } from './mailer';

export interface FailedTry extends MailFailure {
  /** The mail server answered with a 4xx code. */
  deferred?: boolean;
  /** It said in so many words that the address or its mailbox is at fault. */
  badAddress?: boolean;
}

/** The enhanced status codes for a bad or full mailbox (RFC 3463 and 7505). */
const BAD_ADDRESS = /^\d+[ -][45]\.(1\.([1-36]|10)|2\.[12])\b/;

/** Many servers keep a complaint about the sender until they have seen the recipient or the message. */
const ABOUT_THE_SENDER =
  /^(421|432|53\d)|relay|authenticat|sender|send ?as|client host|submission|\brate\b|throttl|too (many|much)|sending (limit|quota)/i;

/** Works out from an error whether the letter may have arrived, is worth another try, and is alone in its trouble. */
export function classify(error: unknown, messageSent: boolean): FailedTry {
  const reason = reasonOf(error)
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, 500);
  const { response = '', responseCode, command, permanent } = error as Partial<NodemailerError>;
  if (!responseCode)
    return messageSent ? { state: 'unconfirmed', reason } : { state: 'failed', reason, temporary: !permanent };

  const badAddress = command === 'RCPT TO' && BAD_ADDRESS.test(response);
  const aboutTheSender = ABOUT_THE_SENDER.test(response.replace(/\S+/g, (word) => (word.includes('@') ? '' : word)));
  const onlyThisMail = badAddress || ((command === 'RCPT TO' || messageSent) && !aboutTheSender);
  const deferred = responseCode < 500;
  return { state: 'failed', reason, temporary: deferred, deferred, badAddress, onlyThisMail };
}
