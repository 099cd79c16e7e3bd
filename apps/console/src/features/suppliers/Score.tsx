import type { Decimal } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiStar } from '@mdi/js';
import { Icon } from '../../ui/Icon';
import { DECIMAL_SEPARATOR, EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';

export const formatScore = (score: Decimal) => score.replace('.', DECIMAL_SEPARATOR);

export function Score({ avgScore, evaluationCount }: { avgScore: Decimal | null; evaluationCount: number }) {
  if (avgScore === null) return EMPTY_CELL;
  return (
    <Group gap={4} wrap="nowrap">
      <Icon path={mdiStar} size={16} colour="var(--cs-ink)" />
      <b>{formatScore(avgScore)}</b>
      <Text span size="xs" c="dimmed" ml={4}>
        {t('supplierPage.evaluations', { count: evaluationCount })}
      </Text>
    </Group>
  );
}
