import { countsOn, type Day } from '@countersign/core';
import { Text } from '@mantine/core';
import { useMe } from '../services/session';
import { t } from '../ui/messages';

/** Appears only while the day of an invoice or a payment lies in a closed month. */
export function LateEntryHint({ day }: { day: Day | undefined }) {
  const { closedThrough } = useMe().company;
  const firstOpen = day && countsOn(day, closedThrough);
  if (!firstOpen || firstOpen === day) return null;
  return (
    <Text role="status" size="xs" c="dimmed">
      {t('ledger.lateEntry', { firstOpen })}
    </Text>
  );
}
