import type { ApiKey } from '@countersign/core';
import { Group, Text } from '@mantine/core';
import { mdiCancel, mdiKeyOutline, mdiPlay, mdiPlus } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../api';
import { Card } from '../ui/Card';
import { confirm } from '../ui/confirm';
import { formatAgo } from '../ui/format';
import { SmallButton } from '../ui/SmallButton';
import { EmptyState, Loaded, RowsSkeleton } from '../ui/states';
import { Table, type Column } from '../ui/Table';
import { toast } from '../ui/toast';
import { useAction } from '../ui/useAction';
import { KeyDrawer } from './KeyDrawer';
import { Moment, NameCell } from './parts';

function RevokeButton({ id, name }: ApiKey) {
  const revoke = useAction(
    () => api.integrations.revokeKey(id).then(() => toast(`The key for ${name} is revoked`)),
    () =>
      confirm({
        title: `Revoke the key for ${name}?`,
        body: 'It stops working at once. This cannot be undone.',
        confirmLabel: 'Revoke',
        destructive: true,
      }),
  );
  return (
    <SmallButton icon={mdiCancel} color="red" aria-label={`Revoke ${name}`} loading={revoke.busy} onClick={revoke.run}>
      Revoke
    </SmallButton>
  );
}

function ResumeButton({ id, name }: ApiKey) {
  const resume = useAction(
    () => api.integrations.resumeKey(id).then(() => toast(`The key for ${name} works again`)),
    () =>
      confirm({
        title: `Resume the key for ${name}?`,
        body: 'A restore paused it. If it was revoked after the backup was taken, revoke it again instead.',
        confirmLabel: 'Resume',
      }),
  );
  return (
    <SmallButton icon={mdiPlay} aria-label={`Resume ${name}`} loading={resume.busy} onClick={resume.run}>
      Resume
    </SmallButton>
  );
}

const COLUMNS: Column<ApiKey>[] = [
  {
    header: 'Name',
    cell: ({ name, ending, paused }) => (
      <NameCell icon={mdiKeyOutline} name={name} paused={paused}>
        Ends in {ending}
      </NameCell>
    ),
  },
  {
    header: 'Created',
    nowrap: true,
    cell: ({ createdAt, createdBy }) => (
      <>
        <Moment at={createdAt} />
        <Text size="xs" c="dimmed">
          by {createdBy.name}
        </Text>
      </>
    ),
  },
  { header: 'Last used', nowrap: true, cell: ({ lastUsedAt }) => (lastUsedAt ? formatAgo(lastUsedAt) : 'Never') },
  {
    header: 'Actions',
    heading: null,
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
    <SmallButton icon={mdiPlus} onClick={() => setAdding(true)}>
      New key
    </SmallButton>
  );

  return (
    <Card title="API keys" aside={add} flush>
      <Loaded query={keys} skeleton={<RowsSkeleton rows={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Table label="API keys" columns={COLUMNS} rows={items} rowKey={({ id }) => id} />
          ) : (
            <EmptyState icon={mdiKeyOutline} title="No API keys yet">
              With a key, another system can read requests, reports and exports. It can change nothing.
            </EmptyState>
          )
        }
      </Loaded>
      {adding && <KeyDrawer onClose={() => setAdding(false)} />}
    </Card>
  );
}
