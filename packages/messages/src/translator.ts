import { createInstance, type i18n } from 'i18next';
import type { CodeOf, Placeholders } from './catalogue-types';
import type { Message, MoneyParam, ParamsArgument, SharedCatalogue } from './message';

/** How the reader's region writes amounts, numbers and dates. */
export interface Formats {
  money: (amount: MoneyParam) => string;
  number: (value: string | number) => string;
  day: (day: string) => string;
}

/** Puts a message into words. */
export type Translate = (message: Message) => string;

export interface Translator<Catalogue> {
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

const isMessage = (value: unknown): value is Message => typeof value === 'object' && value !== null && 'code' in value;

const listFormats = (language: string) => ({
  list: (items: string[]) => items.join(', '),
  and: (items: string[]) => new Intl.ListFormat(language).format(items),
  or: (items: string[]) => new Intl.ListFormat(language, { type: 'disjunction' }).format(items),
  dotted: (items: string[]) => items.join(' · '),
});

/** The app passes the i18next instance that its components use. */
export function createTranslator<Catalogue extends SharedCatalogue>(
  catalogue: Catalogue,
  formats: Formats,
  i18next: i18n = createInstance(),
): Translator<Catalogue> {
  const language = catalogue.general.language;
  void i18next.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    // Whatever draws the text escapes it.
    interpolation: { escapeValue: false },
  });

  // i18next would hide a format's error and write the raw value, which must not pass for an amount in a mail or a document.
  const failures: unknown[] = [];
  for (const [name, format] of Object.entries({ ...formats, ...listFormats(language) })) {
    i18next.services.formatter?.add(name, (value) => {
      try {
        return format(value as never);
      } catch (failure) {
        failures.push(failure);
        throw failure;
      }
    });
  }

  const lookUp = i18next.t as (code: string, options?: object) => string;
  // An export asks for the same few labels in every row.
  const labels = new Map<string, string>();

  function inWords(param: unknown): unknown {
    if (Array.isArray(param)) return param.map(inWords);
    return isMessage(param) ? translate(param) : param;
  }

  function translate({ code, params }: { code: string; params?: object }): string {
    if (!params) {
      if (!labels.has(code)) labels.set(code, lookUp(code));
      return labels.get(code) ?? code;
    }
    const replace = Object.fromEntries(Object.entries(params).map(([name, param]) => [name, inWords(param)]));
    failures.length = 0;
    const text = lookUp(code, { count: replace.count, replace });
    if (failures.length > 0) throw new Error(`The message ${code} has a faulty parameter`, { cause: failures[0] });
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
  return Object.assign(t, { parts }) as Translator<Catalogue>;
}
