import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMe } from '../session/me';
import { formatMoment } from '../ui/format';
import { IconDisc } from '../ui/IconDisc';

export function NameCell({ icon, name, children }: { icon: string; name: string; children: ReactNode }) {
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={icon} size={32} />
      <Box miw={120} style={{ overflowWrap: 'anywhere' }}>
        <b>{name}</b>
        <Text size="xs" c="dimmed" lineClamp={1}>
          {children}
        </Text>
      </Box>
    </Group>
  );
}

export function Moment({ at }: { at: string }) {
  return <time dateTime={at}>{formatMoment(at, useMe().company.timeZone)}</time>;
}
