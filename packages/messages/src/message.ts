import type { CodeOf, Placeholders } from './catalogue-types';
import type * as imports from './en/imports';
import type * as shared from './en/shared';
import type { Language } from './languages';

/** Something to say, in no language yet. It is plain data, so it can be stored and can cross threads. */
export interface Message {
  code: string;
  params?: Readonly<Record<string, Param>>;
}

export type MoneyParam = { amount: string; currency: string } | { minor: number; currency: string };

type Param = string | number | MoneyParam | Message | readonly (string | Message)[];

/** What a placeholder takes in each format. One with no format takes text, a number or another message. */
interface ValueByFormat {
  money: MoneyParam;
  number: string | number;
  decimal: string | number;
  quantity: string;
  day: string;
  list: readonly (string | Message)[];
  and: readonly (string | Message)[];
  or: readonly (string | Message)[];
  dotted: readonly (string | Message)[];
}

type Params<Placeholder> = {
  [Each in Placeholder & string as Each extends `${infer Name}, ${string}` ? Name : Each]: Each extends
    'count' | `count, ${string}`
    ? number
    : Each extends `${string}, ${infer Format extends keyof ValueByFormat}`
      ? ValueByFormat[Format]
      : string | number | Message;
};

export type ParamsArgument<Placeholder> = [Placeholder] extends [never] ? [] : [params: Params<Placeholder>];

type MakeMessage<Catalogue> = <Code extends CodeOf<Catalogue>>(
  code: Code,
  ...params: ParamsArgument<Placeholders<Catalogue>[Code]>
) => Message;

/** The part of the catalogue that core uses, and that every program has. */
export type SharedCatalogue = typeof shared;

/** What an import needs of one language: the words that its exports write, and the others that it recognises. */
export type ImportCatalogue = typeof imports & { language: Language } & {
  [Name in 'sheetColumn' | 'sheetCell' | 'role']: Record<keyof SharedCatalogue[Name], string>;
};

export function messageMaker<Catalogue>() {
  return ((code: string, params?: Message['params']) =>
    params ? { code, params } : { code }) as MakeMessage<Catalogue>;
}

export const msg = messageMaker<SharedCatalogue>();

/** For text that is not ours to translate, such as a mail server's answer. */
export const verbatim = (text: string) => msg('general.verbatim', { text });
