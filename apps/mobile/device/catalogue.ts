import type { Language } from '@countersign/messages';

/** Every language is in the phone's bundle, but only the one that is asked for is ever evaluated. */
export function loadCatalogue(language: Language): Promise<object> {
  const files = require.context('../../../packages/messages/src', true, /\/(shared|app)\.json$/);
  return Promise.resolve({ ...files<object>(`./${language}/shared.json`), ...files<object>(`./${language}/app.json`) });
}
