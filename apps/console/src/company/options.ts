import { currenciesIn } from '@countersign/core';
import { LANGUAGE_NAMES, LANGUAGES } from '@countersign/messages';
import { t } from '../ui/messages';

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

const currencies: Record<string, ReturnType<typeof currenciesIn>> = {};
const namedCurrencies = () => (currencies[t.locale] ??= currenciesIn(t.locale));

export const currencyName = (currency: string) =>
  namedCurrencies().find(({ code }) => code === currency)?.name ?? currency;

export const currencyOptions = () =>
  namedCurrencies().map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export const monthOptions = () =>
  Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: new Date(2000, index).toLocaleString(t.locale, { month: 'long' }),
  }));

/** Browsers list only one of a zone's names, so the one in use is added. */
export const timeZoneOptions = (inUse: string) =>
  [...new Set([inUse, 'UTC', ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
