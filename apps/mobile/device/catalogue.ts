// Hermes, the phones' engine, has no plural rules of its own.
import 'intl-pluralrules';
import type { Language } from '@countersign/messages';
import * as app from '@countersign/messages/en/app';
import * as shared from '@countersign/messages/en/shared';

/** Every language is in the phone's bundle, but a translation is evaluated only when it is asked for. */
export function loadCatalogue(language: Language): Promise<object> {
  if (language === 'en') return Promise.resolve({ ...shared, ...app });
  const files = require.context('../../../packages/messages/src', true, /\/(shared|app)\.json$/);
  return Promise.resolve({ ...files<object>(`./${language}/shared.json`), ...files<object>(`./${language}/app.json`) });
}
