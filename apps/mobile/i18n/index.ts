import { setApiErrorLanguage } from '@countersign/client';
import { messageFormats } from '@countersign/core';
import { createTranslator, type Translate } from '@countersign/messages';
import * as app from '@countersign/messages/en/app';
import * as shared from '@countersign/messages/en/shared';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

const catalogue = { ...shared, ...app };
setApiErrorLanguage(catalogue);

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

/** Puts one of core's messages into words. Amounts and numbers follow the device's region, whatever the language. */
export const showMessage: Translate = createTranslator(
  catalogue,
  messageFormats(getLocales()[0].languageTag),
  i18next.use(initReactI18next),
);
