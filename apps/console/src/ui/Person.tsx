import { Center, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { toneProps } from './tones';

function initials(name: string): string {
  const [first = '', ...others] = name.match(/(?<=^|\s)[\p{L}\p{N}]/gu) ?? [];
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name, size = 32, strong = false }: { name: string; size?: number; strong?: boolean }) {
  const colours = strong ? { bg: 'var(--cs-gradient)', c: 'white' } : toneProps('violet');
  return (
    <Center
      component="span"
      aria-hidden
      w={size}
      h={size}
      bdrs="50%"
      flex="none"
      fz={size * 0.36}
      fw={700}
      {...colours}
    >
      {initials(name)}
    </Center>
  );
}

/** A name with its avatar, and perhaps a second line. */
export function Person({ name, detail }: { name: string; detail?: ReactNode }) {
  return (
    <Group component="span" gap={10} wrap="nowrap">
      <Avatar name={name} />
      <span>
        <Text span display="block" fw={detail === undefined ? 400 : 600} lh={1.3}>
          {name}
        </Text>
        <Text span display="block" size="xs" c="dimmed">
          {detail}
        </Text>
      </span>
    </Group>
  );
}
