// Zod and the form libraries carry an error only as text, so a message travels through them as JSON.
import type { CodeOf, Placeholders } from './catalogue-types';
import { msg, verbatim, type Message, type ParamsArgument, type SharedCatalogue } from './message';

export const toFieldError = (message: Message) => JSON.stringify(message);

export function fieldError<Code extends CodeOf<SharedCatalogue>>(
  code: Code,
  ...params: ParamsArgument<Placeholders<SharedCatalogue>[Code]>
): string {
  return toFieldError(msg(code, ...params));
}

/** Zod words the errors for which a schema names no message. */
export const fromFieldError = (error: string) =>
  error.startsWith('{"code":') ? (JSON.parse(error) as Message) : verbatim(error);
