import { createLanguageSwitch, setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, type Translate } from '@countersign/messages';
import * as app from '@countersign/messages/en/app';
import * as shared from '@countersign/messages/en/shared';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';
import { loadCatalogue } from '@/device/catalogue';
import { declareLanguage } from '@/device/shell';

const english = { ...shared, ...app };
type Catalogue = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

const locales = getLocales();
i18next.use(initReactI18next);

/** Amounts and numbers follow the device's region, whatever the language. */
function speak(catalogue: Catalogue) {
  setApiErrorLanguage(catalogue);
  declareLanguage(catalogue.general.language);
  return createTranslator(catalogue, messageFormats(locales[0].languageTag), i18next);
}

let translator = speak(english);

export const languages = createLanguageSwitch({
  english,
  // A test holds every catalogue to the English one's codes and parameters.
  load: (language) => loadCatalogue(language) as Promise<Catalogue>,
  apply(catalogue) {
    translator = speak(catalogue);
  },
  deviceTags: locales.map(({ languageTag }) => languageTag),
});

/** Puts one of core's messages into words. */
export const showMessage: Translate = (message) => translator(message);

/** The tag of the language on screen, such as `de-DE`. */
export const currentLocale = () => translator.locale;

/** Draws a component again when the language changes. Only one that its parent does not redraw needs it, as in `memo`. */
export const useLanguage = () => useSyncExternalStore(languages.subscribe, languages.current);
