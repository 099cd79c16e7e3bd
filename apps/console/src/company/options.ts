import { t } from '../ui/messages';

export const monthOptions = () =>
  Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: new Date(2000, index).toLocaleString(t('general.language'), { month: 'long' }),
  }));

/** Browsers list only one of a zone's names, so the one in use is added. */
export const timeZoneOptions = (inUse: string) =>
  [...new Set([inUse, 'UTC', ...Intl.supportedValuesOf('timeZone')])]
    .sort()
    .map((value) => ({ value, label: value.replaceAll('_', ' ') }));
