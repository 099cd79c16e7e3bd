import { createLanguageSwitch, setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, type Translate, type Translator } from '@countersign/messages';
import type * as app from '@countersign/messages/en/app';
import type * as shared from '@countersign/messages/en/shared';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { loadCatalogue } from '@/device/catalogue';
import { declareLanguage } from '@/device/shell';

type Catalogue = typeof shared & typeof app;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const locales = getLocales();
i18next.use(initReactI18next);

let translator: Translator<Catalogue>;

export const languages = createLanguageSwitch({
  // A test holds every catalogue to the English one's codes and parameters.
  load: (language) => loadCatalogue(language) as Promise<Catalogue>,
  apply(catalogue) {
    setApiErrorLanguage(catalogue);
    declareLanguage(catalogue.general.language);
    // Amounts and numbers follow the device's region, whatever the language.
    translator = createTranslator(catalogue, messageFormats(locales[0].languageTag), i18next);
  },
  deviceTags: locales.map(({ languageTag }) => languageTag),
});

/** Puts one of core's messages into words. */
export const showMessage: Translate = (message) => translator(message);

/** The tag of the language on screen, such as `de-DE`. */
export const currentLocale = () => translator.locale;

/** Draws a component again when the language changes. Only one that its parent does not redraw needs it, as in `memo`. */
export const useLanguage = () => useSyncExternalStore(languages.subscribe, languages.current);
