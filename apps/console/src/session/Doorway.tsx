import { Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Logo } from '../ui/Logo';
import classes from './Doorway.module.css';

/** The frame of the pages that come before the console itself. */
export function Doorway({ title, lead, children }: { title: string; lead?: ReactNode; children?: ReactNode }) {
  useDocumentTitle(`${title} · Countersign`);
  return (
    <div className={classes.doorway}>
      <header className={classes.brand}>
        <Logo size={48} />
        Countersign
      </header>
      <main className={classes.sheet}>
        <div>
          <Title fz={23}>{title}</Title>
          <Text c="dimmed" mt={6}>
            {lead}
          </Text>
        </div>
        {children}
      </main>
    </div>
  );
}
