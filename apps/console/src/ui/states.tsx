import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { mdiCloudAlertOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { t } from './messages';

interface EmptyProps {
  icon: string;
  title: string;
  /** Makes the title the page's heading, and its tab's. */
  wholePage?: boolean;
  action?: ReactNode;
  /** One sentence that says what to do next. */
  children: ReactNode;
}

export function EmptyState({ icon, title, wholePage = false, action, children }: EmptyProps) {
  useDocumentTitle(wholePage ? t('common.documentTitle', { title }) : '');
  return (
    <Stack align="center" gap={4} px={20} py={48} my="auto" ta="center">
      <IconDisc icon={icon} size={80} />
      <Text component={wholePage ? 'h1' : 'p'} size="xl" fw={700} mt={12}>
        {title}
      </Text>
      <Text c="dimmed" maw={440} mb={12}>
        {children}
      </Text>
      {action}
    </Stack>
  );
}

export function ErrorState({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const retry = (
    <Button variant="outline" onClick={() => onRetry()}>
      {t('common.retry')}
    </Button>
  );
  return (
    <div role="alert">
      <EmptyState icon={mdiCloudAlertOutline} title={t('loadState.failed')} action={retry}>
        {error.message}
      </EmptyState>
    </div>
  );
}

export function RowsSkeleton({ rows = 6 }: { rows?: number }) {
  return (
    <div role="status" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, row) => (
        <Group key={row} h={52} px={20} wrap="nowrap">
          <Skeleton circle height={32} flex="none" />
          <Skeleton height={12} width="30%" />
          <Skeleton height={12} width="20%" ml="auto" />
          <Skeleton height={12} width="12%" ml="auto" />
        </Group>
      ))}
    </div>
  );
}

export function PageSkeleton() {
  return (
    <>
      <Skeleton height={28} width={220} my={13} />
      <Card flush>
        <RowsSkeleton />
      </Card>
    </>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the data, or the error with Retry. */
export function Loaded<Data>({ query, skeleton = <RowsSkeleton />, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
