import { CRITERIA, type Criterion, type Supplier } from '@countersign/core';
import { Anchor, Button, Group, Progress, SimpleGrid, Skeleton, Stack, Text } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { api } from '../api';
import { SupplierPurchases } from '../reports/SupplierPurchases';
import { StatusBadge } from '../ui/badges';
import { Card } from '../ui/Card';
import { formatCount, NOTHING } from '../ui/format';
import { Icon } from '../ui/Icon';
import { PageHeader } from '../ui/PageHeader';
import { Loaded, PageSkeleton } from '../ui/states';
import { formatScore } from './Score';
import { SupplierDrawer } from './SupplierDrawer';

const BEST_SCORE = 5;

const CRITERION_NAMES: Record<Criterion, string> = {
  quality: 'Quality',
  timeliness: 'Delivery time',
  price: 'Price',
  communication: 'Communication',
};

function Scores({ id, avgScore }: Supplier) {
  const scores = useQuery({ queryKey: ['supplier-scores', id], queryFn: () => api.suppliers.scores(id) });
  if (avgScore === null) return <Text c="dimmed">No scores yet. A buyer gives them at the end of each purchase.</Text>;

  return (
    <Group gap={28} wrap="nowrap">
      <Stack gap={0} align="center" px={8}>
        <Text fz={44} lh={1.1} fw={700}>
          {formatScore(avgScore)}
        </Text>
        <Text size="xs" c="dimmed">
          out of {BEST_SCORE}
        </Text>
      </Stack>
      <Stack gap={8} flex={1}>
        <Loaded query={scores} skeleton={<Skeleton height={105} />}>
          {(means) =>
            CRITERIA.map((criterion) => (
              <Group key={criterion} gap={12} wrap="nowrap" role="group" aria-label={CRITERION_NAMES[criterion]}>
                <Text w={108}>{CRITERION_NAMES[criterion]}</Text>
                <Progress
                  aria-hidden
                  flex={1}
                  size={10}
                  radius="xl"
                  bg="var(--cs-line)"
                  value={(Number(means[criterion]) / BEST_SCORE) * 100}
                />
                <Text fw={600} w={24} ta="right">
                  {formatScore(means[criterion] ?? NOTHING)}
                </Text>
              </Group>
            ))
          }
        </Loaded>
      </Stack>
    </Group>
  );
}

function Details({ active, category, taxNumber, email }: Supplier) {
  const facts = {
    Status: <StatusBadge status={active ? 'active' : 'deactivated'} />,
    Category: category,
    'Tax number': taxNumber,
    'E-mail address': email && (
      <Anchor href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}>{email}</Anchor>
    ),
  };
  return (
    <SimpleGrid component="dl" cols={2} m={0} style={{ overflowWrap: 'anywhere' }}>
      {Object.entries(facts).map(([label, fact]) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed" mb={2}>
            {label}
          </Text>
          <Text component="dd">{fact || NOTHING}</Text>
        </div>
      ))}
    </SimpleGrid>
  );
}

export function SupplierPage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['supplier', id], queryFn: () => api.suppliers.get(id) });
  const [editing, setEditing] = useState(false);

  return (
    <Loaded query={query} skeleton={<PageSkeleton />}>
      {(supplier) => (
        <>
          <PageHeader title={supplier.name} subtitle="Supplier" back={{ to: '/suppliers', label: 'All suppliers' }}>
            <Button leftSection={<Icon path={mdiPencilOutline} />} onClick={() => setEditing(true)}>
              Edit
            </Button>
          </PageHeader>
          <SimpleGrid type="container" cols={{ base: 1, '800px': 2 }}>
            <Card title="Details">
              <Details {...supplier} />
            </Card>
            <Card
              title="Scores"
              aside={
                <Text size="xs" c="dimmed">
                  {formatCount(supplier.evaluationCount, 'evaluation')}
                </Text>
              }
            >
              <Scores {...supplier} />
            </Card>
          </SimpleGrid>
          <SupplierPurchases supplierId={supplier.id} />
          {editing && <SupplierDrawer opened={supplier} onClose={() => setEditing(false)} />}
        </>
      )}
    </Loaded>
  );
}
