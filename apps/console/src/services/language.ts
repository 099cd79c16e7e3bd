import { createLanguageSwitch, fetchCatalogue, setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, type Language } from '@countersign/messages';
import * as pages from '@countersign/messages/en/console';
import * as shared from '@countersign/messages/en/shared';
import { useSyncExternalStore } from 'react';

const english = { ...shared, ...pages };
export type Catalogue = typeof english;

/** The browser's region. Amounts and numbers follow it, whatever the language. */
export const LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

/** The address of each translation's files. */
const FILES = import.meta.glob<string>('../../../../packages/messages/src/*/{shared,console}.json', {
  query: '?url',
  import: 'default',
  eager: true,
});

async function load(language: Language): Promise<Catalogue> {
  const own = Object.entries(FILES).filter(([path]) => path.split('/').at(-2) === language);
  const parts = await Promise.all(own.map(([, url]) => fetchCatalogue(url)));
  // A test holds every catalogue to the English one's codes and parameters.
  return Object.assign({}, ...parts) as Catalogue;
}

function speak(catalogue: Catalogue) {
  setApiErrorLanguage(catalogue);
  document.documentElement.lang = catalogue.general.language;
  return createTranslator(catalogue, messageFormats(LOCALE));
}

/** It is replaced when the language changes, so never keep it in a constant. */
export let t = speak(english);

export const languages = createLanguageSwitch({
  english,
  load,
  apply(catalogue) {
    t = speak(catalogue);
  },
  deviceTags: navigator.languages,
});

/** Draws a component again when the language changes. Only one that its parent does not redraw needs it, as a route's. */
export const useLanguage = () => useSyncExternalStore(languages.subscribe, languages.current);
