import { DAY, HOUR, MINUTE } from '@countersign/core';
import { t } from './messages';

const UNITS = [
  { name: 'days', length: DAY },
  { name: 'hours', length: HOUR },
  { name: 'minutes', length: MINUTE },
] as const;

/** "just now", "5 minutes ago", "3 days ago". */
export function formatAgo(timestamp: string): string {
  const elapsed = Date.now() - Date.parse(timestamp);
  const unit = UNITS.find(({ length }) => elapsed >= 2 * length);
  if (!unit) return t('common.justNow');
  return new Intl.RelativeTimeFormat(t.locale).format(-Math.floor(elapsed / unit.length), unit.name);
}
