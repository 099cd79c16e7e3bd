import { Box, Button, Group, Text, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useMe } from '../session/me';
import { formatMoment } from '../ui/format';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';

interface SmallButtonProps extends ButtonProps {
  icon: string;
  onClick: () => void;
}

export function SmallButton({ icon, ...button }: SmallButtonProps) {
  return <Button size="xs" h={34} variant="outline" leftSection={<Icon path={icon} size={16} />} {...button} />;
}

export function NameCell({ icon, name, children }: { icon: string; name: string; children: ReactNode }) {
  return (
    <Group gap={10} wrap="nowrap">
      <IconDisc icon={icon} size={32} />
      <Box miw={160} style={{ overflowWrap: 'anywhere' }}>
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
