import { Box, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Logo } from '../ui/Logo';
import classes from './Doorway.module.css';

/** The frame of the pages that come before the console itself. It matches the server's sign-in page, which follows it. */
export function Doorway({ title, lead, children }: { title: string; lead?: ReactNode; children?: ReactNode }) {
  useDocumentTitle(`${title} · Countersign`);
  return (
    <div className={classes.doorway}>
      <header className={classes.brand}>
        <Logo size={72} />
        Countersign
      </header>
      <main className={classes.sheet}>
        <Box ta="center">
          <Title fz={19} c="var(--cs-ink)">
            {title}
          </Title>
          <Text c="dimmed" mt={6}>
            {lead}
          </Text>
        </Box>
        {children}
      </main>
    </div>
  );
}
