import { createInstance, type i18n } from 'i18next';
import type { CodeOf, Placeholders } from './catalogue-types';
import type { Message, MoneyParam, ParamsArgument, SharedCatalogue } from './message';

/** How the reader writes amounts, numbers and dates. */
export interface Formats {
  money: (amount: MoneyParam) => string;
  number: (value: string | number) => string;
  /** Every digit as it is, with only the reader's decimal mark. For rates, scores and percentages. */
  decimal: (value: string | number) => string;
  /** Grouped by spaces, which no supplier can take for a decimal mark. */
  quantity: (value: string) => string;
  day: (day: string) => string;
}

/** Puts a message into words. */
export type Translate = (message: Message) => string;

export interface Translator<Catalogue> extends Formats {
  /** The catalogue's language tag, such as `de-DE`. */
  locale: string;
  <Code extends CodeOf<Catalogue>>(code: Code, ...params: ParamsArgument<Placeholders<Catalogue>[Code]>): string;
  (message: Message): string;
  /** For a sentence with a link or other markup in it. Each element takes the place of the placeholder of its name. */
  parts<Code extends CodeOf<Catalogue>, Name extends Placeholders<Catalogue>[Code] & string, Element>(
    code: Code,
    elements: Record<Name, Element>,
    ...params: ParamsArgument<Exclude<Placeholders<Catalogue>[Code], Name>>
  ): (string | Element)[];
}

/** A character that Unicode reserves for a program's own use. */
const ELEMENT_MARK = '\uFDD0';

/** `{{name}}` or `{{name, format}}`. */
const PLACEHOLDER = /\{\{(\w+(?:, ?\w+)?)\}\}/;

/** A sentence's own text, or one of its placeholders. */
type Piece = string | Record<'name' | 'format', string>;

function piecesOf(sentence: string): Piece[] {
  return sentence.split(PLACEHOLDER).map((part, index) => {
    if (index % 2 === 0) return part;
    const [name = '', format = ''] = part.split(/, ?/);
    return { name, format };
  });
}

const MOST_KNOWN_SENTENCES = 5000;

const isMessage = (value: unknown): value is Message => typeof value === 'object' && value !== null && 'code' in value;

/** The app passes the i18next instance that its components use. */
export function createTranslator<Catalogue extends SharedCatalogue>(
  catalogue: Catalogue,
  formatsFor: (locale: string) => Formats,
  i18next: i18n = createInstance(),
): Translator<Catalogue> {
  const language = catalogue.general.language;
  const formats = formatsFor(language);
  void i18next.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    // Whatever draws the text escapes it.
    interpolation: { escapeValue: false },
  });

  function listOf(joint: 'and' | 'or', items: string[]): string {
    if ('ListFormat' in Intl)
      return new Intl.ListFormat(language, { type: joint === 'or' ? 'disjunction' : 'conjunction' }).format(items);
    // Hermes, the phones' engine, has none.
    const params = { others: items.slice(0, -1), last: items.at(-1) };
    return items.length < 2 ? items.join() : translate({ code: `general.lists.${joint}`, params });
  }

  const allFormats: Record<string, (value: never) => string> = {
    ...formats,
    list: (items: string[]) => items.join(', '),
    and: (items: string[]) => listOf('and', items),
    or: (items: string[]) => listOf('or', items),
    dotted: (items: string[]) => items.join(' · '),
  };
  for (const [name, format] of Object.entries(allFormats))
    i18next.services.formatter?.add(name, (value) => format(value as never));

  const lookUp = i18next.t as (codes: string[], options: object) => string;
  const knownSentences = new Map<string, Piece[]>();

  function sentenceFor(code: string, count?: number): Piece[] {
    const key = count === undefined ? code : `${code} ${count}`;
    if (knownSentences.size > MOST_KNOWN_SENTENCES) knownSentences.clear();
    let pieces = knownSentences.get(key);
    if (!pieces) {
      // A plural category that the catalogue leaves out, such as the French `many` for millions, reads like `other`.
      const codes = count === undefined ? [code] : [code, `${code}_other`];
      knownSentences.set(key, (pieces = piecesOf(lookUp(codes, { count, skipInterpolation: true }))));
    }
    return pieces;
  }

  function inWords(param: unknown): unknown {
    if (Array.isArray(param)) return param.map(inWords);
    return isMessage(param) ? translate(param) : (param ?? '');
  }

  // i18next only chooses the sentence. Its own filling-in is slow, and it hides a format's error by writing the raw value,
  // which must not pass for an amount in a mail or a document.
  function translate({ code, params = {} }: { code: string; params?: object }): string {
    const values = params as Record<string, unknown> & { count?: number };
    let text = '';
    for (const piece of sentenceFor(code, values.count))
      text +=
        typeof piece === 'string' ? piece : (allFormats[piece.format] ?? String)(inWords(values[piece.name]) as never);
    return text;
  }

  function parts(code: string, elements: Record<string, unknown>, params?: object) {
    const marks = Object.keys(elements).map((name) => [name, ELEMENT_MARK + name + ELEMENT_MARK] as const);
    return translate({ code, params: { ...params, ...Object.fromEntries(marks) } })
      .split(ELEMENT_MARK)
      .map((part, index) => (index % 2 === 1 && Object.hasOwn(elements, part) ? elements[part] : part))
      .filter((part) => part !== '');
  }

  const t = (message: string | Message, params?: object) =>
    translate(typeof message === 'string' ? { code: message, params } : message);
  return Object.assign(t, formats, { parts, locale: language }) as Translator<Catalogue>;
}
