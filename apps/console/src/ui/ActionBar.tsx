import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './ActionBar.module.css';

export function ActionBar({ status, children }: { status: ReactNode; children: ReactNode }) {
  return (
    <Group gap={8} className={classes.bar}>
      <Text component="div" flex="1 1 240px" c="dimmed" aria-live="polite">
        {status}
      </Text>
      <Group gap={8} ml="auto">
        {children}
      </Group>
    </Group>
  );
}
