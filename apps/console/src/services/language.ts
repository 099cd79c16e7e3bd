import { createLanguageSwitch, declarePageLanguage, fetchCatalogue, setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, type Translator } from '@countersign/messages';
import type * as pages from '@countersign/messages/en/console';
import type * as shared from '@countersign/messages/en/shared';
import { useSyncExternalStore } from 'react';

export type Catalogue = typeof shared & typeof pages;

/** The browser's region. Amounts and numbers follow it, whatever the language. */
export const LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

/** It is set before the first page is drawn, and replaced when the language changes, so never keep it in a constant. */
export let t: Translator<Catalogue>;

export const languages = createLanguageSwitch({
  // A test holds every catalogue to the English one's codes and parameters.
  load: (language) => fetchCatalogue(`${import.meta.env.BASE_URL}languages/${language}.json`) as Promise<Catalogue>,
  apply(catalogue) {
    setApiErrorLanguage(catalogue);
    declarePageLanguage(catalogue.general.language);
    t = createTranslator(catalogue, messageFormats(LOCALE));
  },
  deviceTags: navigator.languages,
});

/** Draws a component again when the language changes. Only one that its parent does not redraw needs it, as a route's. */
export const useLanguage = () => useSyncExternalStore(languages.subscribe, languages.current);
