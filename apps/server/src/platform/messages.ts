import { createTranslator, messageMaker, type Language, type Translator as TranslatorOf } from '@countersign/messages';
import { messageFormats } from '@countersign/core';
import type * as server from '@countersign/messages/en/server';
import type * as shared from '@countersign/messages/en/shared';
import { readServerCatalogue } from '@countersign/messages/server-catalogue';
import { ENGLISH, t as english } from './english';

export type Translator = TranslatorOf<typeof shared & typeof server> & { language: Language };

/** Makes a message, to be put into words where it leaves the server. */
export const msg = messageMaker<typeof ENGLISH>();

/** Whoever a text is for: a caller, the company, or a job that was told the language. */
export interface Reader {
  language: Language;
}

const translators = new Map<Language, Translator>();

function load(language: Language): Translator {
  const t =
    language === 'en' ? english : createTranslator({ ...ENGLISH, ...readServerCatalogue(language) }, messageFormats());
  const translator: Translator = Object.assign(t, { language });
  translators.set(language, translator);
  return translator;
}

/** Words for a reader. A person or a supplier may have no language of their own, and then gets the company's. */
export function translatorFor(reader: Reader): Translator;
export function translatorFor(recipient: { language: Language | null }, company: Reader): Translator;
export function translatorFor(reader: { language: Language | null }, company?: Reader): Translator {
  const language = reader.language ?? company?.language ?? 'en';
  return translators.get(language) ?? load(language);
}
