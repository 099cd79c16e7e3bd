import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IconDisc } from '../../ui/IconDisc';

interface Props {
  icon: string;
  tone: 'red' | 'amber';
  title: string;
  detail: string;
  /** Shown under the detail. */
  more?: ReactNode;
  /** Its buttons. */
  children?: ReactNode;
}

export function AttentionItem({ icon, tone, title, detail, more, children }: Props) {
  return (
    <Group component="li" gap={12}>
      <IconDisc icon={icon} tone={tone} size={36} />
      <Box flex="1 1 200px" style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600} lh={1.3}>
          {title}
        </Text>
        <Text fz={13} c="dimmed">
          {detail}
        </Text>
        {more}
      </Box>
      {children}
    </Group>
  );
}
