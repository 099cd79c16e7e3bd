import { LANGUAGE_NAMES, type ImportCatalogue, type Language } from '@countersign/messages';
import { ROLES, type Role } from '../people/person';
import { fold } from '../text-matching';
import { SHEET_LAYOUTS, type SheetField } from './kinds';
import { matchKey } from './text-cells';

/** One language's words, as `matchKey` writes them. */
export interface LanguageWords {
  /** For each field, the likeliest first. */
  headers: Map<SheetField, string[]>;
  /** Null is a word that means something else in this language. */
  flags: Map<string, boolean | null>;
  roles: Map<string, Role | null>;
  falseFriends: Set<string>;
}

type WordList = keyof ImportCatalogue['words'];

/** Each word of a list, followed by its other spellings. */
function spelt({ spellings }: ImportCatalogue, words: readonly string[]): string[] {
  const respell = (forms: string[], [part, others]: [string, string]) =>
    forms.flatMap((form) =>
      form.includes(part) ? [part, ...others.split(',')].map((other) => form.split(part).join(other)) : form,
    );
  return words.flatMap((word) => Object.entries(spellings).reduce(respell, [word.toLowerCase()]));
}

const listed = (...lists: string[]) => lists.flatMap((list) => list.split(',').flatMap((word) => word.trim() || []));

function languageWords(catalogue: ImportCatalogue): LanguageWords {
  const { headers, roles, words, sheetColumn, sheetCell, role: roleNames, language } = catalogue;
  const keysOf = (...texts: string[]) => spelt(catalogue, texts).map(matchKey);
  const meaning = <Meaning>(value: Meaning, keys: string[]) => keys.map((key) => [key, value] as const);

  function headersOf(field: SheetField): string[] {
    const usual = keysOf(...listed(...field.usualHeaders.map((name) => headers[name])));
    const written = [sheetColumn[field.column], ...(language === 'en' ? [field.name] : [])];
    if (field.name === 'budget') written.push(sheetCell.budgetFor.replace('{{year}}', ''));
    // English lists name no order for the export's header, so there it always comes first.
    const unlisted = keysOf(...written).filter((key) => language === 'en' || !usual.includes(key));
    return [...unlisted, ...usual];
  }

  const falseFriends = keysOf(...listed(words.falseFriends));
  const fields = Object.values(SHEET_LAYOUTS).flatMap((layout) => layout.fields);
  return {
    headers: new Map(fields.map((field) => [field, headersOf(field)])),
    falseFriends: new Set(falseFriends),
    flags: new Map<string, boolean | null>([
      ...meaning(null, falseFriends),
      ...meaning(true, keysOf(sheetCell.yes, ...listed(words.yes))),
      ...meaning(false, keysOf(sheetCell.no, ...listed(words.no))),
    ]),
    roles: new Map<string, Role | null>([
      ...meaning(null, [...falseFriends, ...keysOf(...listed(words.notRoles))]),
      ...ROLES.flatMap((role) => meaning(role, keysOf(roleNames[role], ...listed(roles[role])))),
    ]),
  };
}

/** Each language by its code, and by its name in every language. */
function languageNames(catalogues: readonly ImportCatalogue[]): Map<string, Language> {
  const speakers = catalogues.map(({ language }) => new Intl.DisplayNames(language, { type: 'language' }));
  return new Map(
    catalogues.flatMap(({ language, words }) =>
      [
        language,
        LANGUAGE_NAMES[language],
        ...speakers.flatMap((each) => each.of(language) ?? []),
        ...listed(words.language),
      ].map((name) => [matchKey(name), language] as const),
    ),
  );
}

/** All the words that an import recognises. It takes some work to build, so keep it. */
export function importVocabulary(catalogues: readonly ImportCatalogue[]) {
  const inAll = (list: WordList) => catalogues.flatMap((each) => spelt(each, listed(each.words[list])));
  const keysOf = (list: WordList) => new Set(inAll(list).map(matchKey));
  const phrases = (list: WordList) => inAll(list).map((phrase) => fold(phrase).replace(/[^\p{L}]+/gu, ' '));
  const starred = (list: WordList) =>
    new RegExp(
      `^(${inAll(list)
        .map((word) => word.split('*').map(matchKey).join('.*'))
        .join('|')})$`,
    );

  return {
    languages: catalogues.map(languageWords),
    languageNames: languageNames(catalogues),
    plainName: new Set(catalogues.map(({ sheetColumn }) => matchKey(sheetColumn.name))),
    unlimited: new Set([...keysOf('unlimited'), ...catalogues.map(({ sheetCell }) => matchKey(sheetCell.unlimited))]),
    budget: new RegExp(catalogues.map(({ sheetColumn }) => matchKey(sheetColumn.budget)).join('|')),
    /** For folded text, where the others are for keys. */
    scaled: new RegExp(String.raw`\b(${phrases('scaled').join('|')}|(${phrases('per').join('|')}) ?1[., ]?00+)\b`),
    and: keysOf('and'),
    atOnce: keysOf('atOnce'),
    besideDays: keysOf('besideDays'),
    total: keysOf('total'),
    besideTotal: keysOf('besideTotal'),
    lineTotal: starred('lineTotal'),
    notLineTotal: starred('notLineTotal'),
    unitPrice: starred('unitPrice'),
  };
}

export type Vocabulary = ReturnType<typeof importVocabulary>;

/** The vocabulary for one file. */
export interface FileWords extends Vocabulary {
  /** The language that knows most of its headers, or several if they know as many. */
  own: LanguageWords[];
}
