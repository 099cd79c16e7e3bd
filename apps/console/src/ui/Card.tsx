import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Card.module.css';
import { IconDisc } from './IconDisc';
import type { AnyTone } from './tones';

interface Props {
  title?: string;
  /** Opposite the title: a legend, a note or a link. */
  aside?: ReactNode;
  /** Lets a table reach the edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ title, aside, flush = false, children }: Props) {
  return (
    <section className={classes.card}>
      {title && (
        <Group justify="space-between" gap={8} px={20} pt={16} pb={flush ? 12 : 0}>
          <Title order={2} c="var(--cs-ink)">
            {title}
          </Title>
          {aside}
        </Group>
      )}
      {flush ? (
        children
      ) : (
        <Box px={20} py={16}>
          {children}
        </Box>
      )}
    </section>
  );
}

interface Figure {
  icon: string;
  tone?: AnyTone;
  label: string;
  value: ReactNode;
  note?: ReactNode;
}

export function FigureCard({ icon, tone, label, value, note }: Figure) {
  return (
    <Card>
      <Group gap={16} wrap="nowrap">
        <IconDisc icon={icon} tone={tone} />
        <div>
          <Text fz={13} c="dimmed">
            {label}
          </Text>
          <Text fz={28} lh="34px" fw={700}>
            {value}
          </Text>
          <Text size="xs" c="dimmed">
            {note}
          </Text>
        </div>
      </Group>
    </Card>
  );
}
