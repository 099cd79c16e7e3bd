/** Every language, by its ISO 639 code and in its own words. Each has a folder of that code beside this file. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

/** English comes first, and is the default. */
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as ['en', ...Language[]];

/** Where a browser notes the language that it last showed. */
export const LAST_LANGUAGE_KEY = 'language';

/** The first of a device's language tags, such as `de-CH`, for which there is a catalogue. */
export function preferredLanguage(tags: readonly string[]): Language | undefined {
  return tags.flatMap((tag) => LANGUAGES.filter((code) => code === tag.split(/[-_]/)[0]?.toLowerCase()))[0];
}
