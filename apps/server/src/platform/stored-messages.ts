// A reason that is stored for administrators to read later is kept as a message, so that each gets their own language.
import { fromFieldError, toFieldError, verbatim, type Message, type Translate } from '@countersign/messages';
import { t as english } from './english';
import { reasonOf } from './failure-reason';

/** One line of limited length, since it may quote whatever another server answered. */
export const shortLine = (text: string) =>
  text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, 500);

export function withShortLines({ code, params = {} }: Message): Message {
  const shortened = Object.entries(params).map(
    ([name, value]) => [name, typeof value === 'string' ? shortLine(value) : value] as const,
  );
  return { code, params: Object.fromEntries(shortened) };
}

export const toStoredReason = (reason: Message) => toFieldError(withShortLines(reason));

export const mailFailureWording = ({ reason, wording }: { reason: string; wording?: Message }) =>
  wording ?? verbatim(reason);

/** Earlier releases stored English text, which stays as it is. */
export const readStoredReason = (stored: string | null, t: Translate) => stored && shortLine(t(fromFieldError(stored)));

/** A failure that we describe ourselves. Its `message` is for the log. */
export class WordedError extends Error {
  constructor(readonly reason: Message) {
    super(english(reason));
  }
}

export const failureWording = (failure: unknown) =>
  failure instanceof WordedError ? failure.reason : verbatim(reasonOf(failure));
