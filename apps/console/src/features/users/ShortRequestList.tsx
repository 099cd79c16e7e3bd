import type { SomeRequests } from '@countersign/core';
import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import { StageBadge } from '../../ui/badges';
import { t } from '../../ui/messages';

export function ShortRequestList({ total, items }: SomeRequests) {
  return (
    <Stack gap={12} mah={320} p={4} m={-4} style={{ overflowY: 'auto', overflowWrap: 'anywhere' }}>
      {items.map(({ id, number, title, stage, reason, stuckLaterAt }) => (
        <Group key={id} wrap="nowrap">
          <Box flex={1}>
            <Anchor href={`/app/requests/${id}`} target="_blank">
              {title}
            </Anchor>
            <Text size="xs" c="dimmed">
              {t('common.dottedList', {
                items: [
                  number,
                  stuckLaterAt && t('userAccount.stuckLater', { stage: t(`stage.${stuckLaterAt}`) }),
                  reason,
                ].flatMap((item) => item || []),
              })}
            </Text>
          </Box>
          <StageBadge stage={stage} />
        </Group>
      ))}
      {total > items.length && <Text c="dimmed">{t('userAccount.moreRequests', { count: total - items.length })}</Text>}
    </Stack>
  );
}
