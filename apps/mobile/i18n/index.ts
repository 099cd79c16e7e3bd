import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { account } from './en/account';
import { approving } from './en/approving';
import { common } from './en/common';
import { files } from './en/files';
import { forms } from './en/forms';
import { ordering } from './en/ordering';
import { purchasing } from './en/purchasing';
import { requests } from './en/requests';
import { showNumber } from './format';

const en = {
  translation: { ...common, ...account, ...requests, ...approving, ...ordering, ...purchasing, ...files, ...forms },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  initAsync: false,
  // React draws text as text.
  interpolation: { escapeValue: false },
});

// Digits are grouped by the device's locale, as they are in amounts, whatever the language.
i18next.services.formatter?.add('number', (value) => showNumber(String(value)));
