import type { IncomingHttpHeaders } from 'node:http';
import { LANGUAGES, type Language } from '@countersign/messages';
import Negotiator from 'negotiator';
import { translatorFor, type Translator } from '../messages';

interface Call {
  headers: IncomingHttpHeaders;
}

/** The best of our languages by `Accept-Language`, if that names one. */
export function acceptedLanguage({ headers }: Call): Language | undefined {
  const header = headers['accept-language'];
  if (!header || header === '*') return undefined;
  // The app and the console send one code, which needs no parsing.
  const best = header.length === 2 ? header.toLowerCase() : new Negotiator({ headers }).language(LANGUAGES);
  return LANGUAGES.find((language) => language === best);
}

export const answerLanguage = (call: Call): Language => acceptedLanguage(call) ?? 'en';

/** For an answer where nobody may be signed in. Behind `requireSession`, take `translatorFor(caller)`. */
export const translatorForCall = (call: Call): Translator => translatorFor({ language: answerLanguage(call) });
