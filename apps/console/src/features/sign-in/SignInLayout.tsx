import { Box, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Logo } from '../../ui/Logo';
import { t } from '../../ui/messages';
import classes from './SignInLayout.module.css';

/** The layout of the pages that are shown before sign-in. It matches the server's own sign-in page. */
export function SignInLayout({ title, lead, children }: { title: string; lead?: ReactNode; children?: ReactNode }) {
  useDocumentTitle(t('common.documentTitle', { title }));
  return (
    <div className={classes.layout}>
      <header className={classes.brand}>
        <Logo size={72} />
        {t('common.productName')}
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
