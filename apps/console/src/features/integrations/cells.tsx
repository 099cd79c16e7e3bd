import { Box, Group, Text } from '@mantine/core';
import { mdiPause } from '@mdi/js';
import type { ReactNode } from 'react';
import { useMe } from '../../services/session';
import { IconDisc } from '../../ui/IconDisc';
import { Badge } from '../../ui/badges';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';

interface NameCellProps {
  icon: string;
  name: string;
  paused: boolean;
  children: ReactNode;
}

export function NameCell({ icon, name, paused, children }: NameCellProps) {
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={icon} size={32} />
      <Box miw={120} style={{ overflowWrap: 'anywhere' }}>
        <Group gap={8}>
          <b>{name}</b>
          {paused && <Badge label={t('integrationsPage.paused')} tone="amber" icon={mdiPause} />}
        </Group>
        <Text size="xs" c="dimmed" lineClamp={1}>
          {children}
        </Text>
      </Box>
    </Group>
  );
}

export function DateTime({ at }: { at: string }) {
  return <time dateTime={at}>{formatDateTime(at, useMe().company.timeZone)}</time>;
}
