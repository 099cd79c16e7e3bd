import type { Me } from '@countersign/core';
import { preferredLanguage, type Language } from '@countersign/messages';
import type { Api } from './api';
import { ApiError } from './api-error';
import { TIMEOUT_MS } from './transport';

interface LanguageSources<Catalogue> {
  /** It is part of the program, so it is there at once, and when another cannot be loaded. */
  english: Catalogue;
  load: (language: Language) => Promise<Catalogue>;
  apply: (catalogue: Catalogue) => void;
  /** The device's own languages, such as `de-CH`, the most wanted first. */
  deviceTags: readonly string[];
}

/** Knows which language is on screen, and changes it. A catalogue is loaded only when it is needed. */
export function createLanguageSwitch<Catalogue>({ english, load, apply, deviceTags }: LanguageSources<Catalogue>) {
  const ofDevice = preferredLanguage(deviceTags);
  const catalogues = new Map<Language, Promise<Catalogue>>([['en', Promise.resolve(english)]]);
  const listeners = new Set<() => void>();
  let shown: Language = 'en';
  let wanted: Language = 'en';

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

  return {
    current: () => shown,

    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Shows this person's language, or the device's for nobody. If that cannot be loaded, the screen stays as it is. */
    follow: async (me: Me | null): Promise<void> => {
      const language = (wanted = me?.language ?? ofDevice ?? me?.company.language ?? 'en');
      if (language === shown) return;
      const catalogue = await prepare(language).catch(() => undefined);
      if (!catalogue || language !== wanted || language === shown) return;
      shown = language;
      apply(catalogue);
      listeners.forEach((listener) => listener());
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
  const reply = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(() => undefined);
  if (!reply?.ok) throw ApiError.unreachable();
  return (await reply.json()) as object;
}
