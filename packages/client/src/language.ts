import type { Me } from '@countersign/core';
import { LANGUAGES, LAST_LANGUAGE_KEY, preferredLanguage, type Language } from '@countersign/messages';
import type { Api } from './api';
import { ApiError } from './api-error';
import { TIMEOUT_MS } from './transport';

const RETRY_MS = 3000;

interface LanguageSources<Catalogue> {
  load: (language: Language) => Promise<Catalogue>;
  apply: (catalogue: Catalogue) => void;
  /** The device's own languages, such as `de-CH`, the most wanted first. */
  deviceTags: readonly string[];
}

/** Knows which language is on screen, and changes it. A catalogue is loaded only when it is needed. */
export function createLanguageSwitch<Catalogue>({ load, apply, deviceTags }: LanguageSources<Catalogue>) {
  const ofDevice = preferredLanguage(deviceTags);
  const catalogues = new Map<Language, Promise<Catalogue>>();
  const listeners = new Set<() => void>();
  let shown: Language | undefined;
  let wanted = ofDevice ?? 'en';

  function prepare(language: Language): Promise<Catalogue> {
    const catalogue =
      catalogues.get(language) ??
      load(language).catch((failure: unknown) => {
        catalogues.delete(language);
        throw failure;
      });
    catalogues.set(language, catalogue);
    return catalogue;
  }

  async function show(language: Language, isStillNeeded: () => boolean) {
    const catalogue = await prepare(language).catch(() => undefined);
    if (!catalogue || !isStillNeeded()) return;
    shown = language;
    apply(catalogue);
    listeners.forEach((listener) => listener());
  }

  /** Nothing can be drawn without a catalogue, so any will do that loads, and it tries until one does. */
  async function showAny(): Promise<void> {
    for (const language of new Set([wanted, ofDevice ?? 'en', ...LANGUAGES]))
      if (!shown) await show(language, () => !shown);
    if (!shown) await new Promise((waited) => setTimeout(waited, RETRY_MS)).then(showAny);
  }

  return {
    current: () => shown ?? wanted,

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /**
     * Shows this person's language, or the device's for nobody. If that cannot be loaded, the screen stays as it is.
     * Word nothing until the first call has ended.
     */
    follow: async (me: Me | null): Promise<void> => {
      const language = (wanted = me?.language ?? ofDevice ?? me?.company.language ?? 'en');
      if (language === shown) return;
      await show(language, () => language === wanted && language !== shown);
      if (!shown) await showAny();
    },

    /** Saves the person's choice, but only once it is certain that the device can show it. */
    choose: async (api: Api, language: Language): Promise<Me> => {
      await prepare(language);
      return api.chooseLanguage({ language });
    },

    /** Who is signed in. Someone with no language yet gets the device's, so that their mail follows it too. */
    fetchMe: async (api: Api): Promise<Me> => {
      const me = await api.me();
      if (me.language || !ofDevice) return me;
      return api.chooseLanguage({ language: ofDevice, ifUnset: true }).catch(() => me);
    },
  };
}

/** For a browser, which gets a catalogue as a file beside the program. */
export async function fetchCatalogue(url: string): Promise<object> {
  const catalogue = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) })
    .then((reply) => (reply.ok ? (reply.json() as Promise<object>) : undefined))
    .catch(() => undefined);
  if (!catalogue) throw ApiError.unreachable();
  return catalogue;
}

/** Tells a browser's screen reader which language the page is in, and the next visit which catalogue to fetch early. */
export function declarePageLanguage(locale: string): void {
  document.documentElement.lang = locale;
  try {
    localStorage.setItem(LAST_LANGUAGE_KEY, locale);
  } catch {
    // With a full storage, the next visit only starts a little later.
  }
}
