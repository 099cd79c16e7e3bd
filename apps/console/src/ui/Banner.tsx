import { Box, Group } from '@mantine/core';
import { mdiAlertCircleOutline, mdiAlertOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { toneProps } from './tones';

const ICONS = {
  ink: mdiInformationOutline,
  green: mdiCheckCircleOutline,
  amber: mdiAlertOutline,
  red: mdiAlertCircleOutline,
};

interface Props {
  tone?: keyof typeof ICONS;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone = 'ink', action, children }: Props) {
  const role = tone === 'red' || tone === 'amber' ? 'alert' : 'status';
  return (
    <Group role={role} gap={8} justify="end" px={12} py={10} bdrs="md" fz={13} {...toneProps(tone)}>
      {/* Where the text would get less than this, the action goes below it. */}
      <Group flex="1 1 240px" gap={8} wrap="nowrap">
        <Icon path={ICONS[tone]} size={20} />
        <Box flex={1} style={{ overflowWrap: 'anywhere' }}>
          {children}
        </Box>
      </Group>
      {action}
    </Group>
  );
}
