import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './Card.module.css';
import { ErrorBoundary } from './ErrorBoundary';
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
      <ErrorBoundary padding={16}>
        {flush ? (
          children
        ) : (
          <Box px={20} py={16}>
            {children}
          </Box>
        )}
      </ErrorBoundary>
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

/** A bold digit is about 0.6 of the font's size wide. */
const sizeToFit = (value: ReactNode) => (typeof value === 'string' ? `min(28px, ${100 / 0.6 / value.length}cqi)` : 28);

export function FigureCard({ icon, tone, label, value, note }: Figure) {
  return (
    <Card>
      <Group gap={16} wrap="nowrap" className={classes.figure}>
        <div className={classes.figureIcon}>
          <IconDisc icon={icon} tone={tone} />
        </div>
        <div className={classes.figure}>
          <Text fz={13} c="dimmed">
            {label}
          </Text>
          <Text fz={sizeToFit(value)} lh="34px" fw={700} style={{ whiteSpace: 'nowrap' }}>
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
