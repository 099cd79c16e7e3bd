import type { ApiKey } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiCancel, mdiKeyOutline, mdiPlay, mdiPlus } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { SmallButton } from '../../ui/SmallButton';
import { Table, type Column } from '../../ui/Table';
import { confirm } from '../../ui/confirm';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { EmptyState, Loaded, RowsSkeleton } from '../../ui/states';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { KeyDrawer } from './KeyDrawer';
import { DateTime, NameCell } from './cells';

function RevokeButton({ id, name }: ApiKey) {
  const revoke = useAction(
    () => api.integrations.revokeKey(id).then(() => toast(t('apiKeysCard.revoked', { name }))),
    () =>
      confirm({
        title: t('apiKeysCard.revokeTitle', { name }),
        body: t('apiKeysCard.revokeBody'),
        confirmLabel: t('apiKeysCard.revoke'),
        destructive: true,
      }),
  );
  return (
    <SmallButton
      icon={mdiCancel}
      color="red"
      aria-label={t('apiKeysCard.revokeNamed', { name })}
      loading={revoke.busy}
      onClick={revoke.run}
    >
      {t('apiKeysCard.revoke')}
    </SmallButton>
  );
}

function ResumeButton({ id, name }: ApiKey) {
  const resume = useAction(
    () => api.integrations.resumeKey(id).then(() => toast(t('apiKeysCard.resumed', { name }))),
    () =>
      confirm({
        title: t('apiKeysCard.resumeTitle', { name }),
        body: t('apiKeysCard.resumeBody'),
        confirmLabel: t('apiKeysCard.resume'),
      }),
  );
  return (
    <SmallButton
      icon={mdiPlay}
      aria-label={t('apiKeysCard.resumeNamed', { name })}
      loading={resume.busy}
      onClick={resume.run}
    >
      {t('apiKeysCard.resume')}
    </SmallButton>
  );
}

const keyColumns = (): Column<ApiKey>[] => [
  {
    header: t('common.name'),
    cell: ({ name, ending, paused }) => (
      <NameCell icon={mdiKeyOutline} name={name} paused={paused}>
        {t('apiKeysCard.endsIn', { ending })}
      </NameCell>
    ),
  },
  { header: t('apiKeysCard.purposeLabel'), nowrap: true, cell: ({ purpose }) => t(`apiKeysCard.purpose.${purpose}`) },
  {
    header: t('apiKeysCard.created'),
    nowrap: true,
    cell: ({ createdAt, createdBy }) => (
      <>
        <DateTime at={createdAt} />
        <Text size="xs" c="dimmed">
          {t('apiKeysCard.createdBy', { name: createdBy.name })}
        </Text>
      </>
    ),
  },
  {
    header: t('apiKeysCard.lastUsed'),
    nowrap: true,
    cell: ({ lastUsedAt }) => (lastUsedAt ? formatAgo(lastUsedAt) : t('apiKeysCard.never')),
  },
  {
    header: t('common.actions'),
    heading: null,
    changes: true,
    align: 'right',
    cell: (key) => (
      <Group gap={8} justify="end" wrap="nowrap">
        {key.paused && <ResumeButton {...key} />}
        <RevokeButton {...key} />
      </Group>
    ),
  },
];

export function KeysCard() {
  const keys = useQuery({ queryKey: ['api-keys'], queryFn: api.integrations.listKeys });
  const [adding, setAdding] = useState(false);
  const add = (
    <UnlessReadOnly>
      <SmallButton icon={mdiPlus} onClick={() => setAdding(true)}>
        {t('apiKeysCard.newKey')}
      </SmallButton>
    </UnlessReadOnly>
  );

  return (
    <Card title={t('apiKeysCard.title')} aside={add} flush>
      <Loaded query={keys} skeleton={<RowsSkeleton rows={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Table label={t('apiKeysCard.title')} columns={keyColumns()} rows={items} rowKey={({ id }) => id} />
          ) : (
            <EmptyState icon={mdiKeyOutline} title={t('apiKeysCard.emptyTitle')}>
              {t('apiKeysCard.emptyHint')}
            </EmptyState>
          )
        }
      </Loaded>
      {adding && <KeyDrawer onClose={() => setAdding(false)} />}
    </Card>
  );
}
