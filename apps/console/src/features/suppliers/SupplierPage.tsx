import { addressLines, CRITERIA, type Supplier } from '@countersign/core';
import { Anchor, Button, Group, Progress, SimpleGrid, Skeleton, Stack, Text } from '@mantine/core';
import { mdiPauseCircleOutline, mdiPencilOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useParams } from 'react-router';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { StatusBadge } from '../../ui/badges';
import { EMPTY_CELL } from '../../ui/format';
import { t } from '../../ui/messages';
import { Loaded, PageSkeleton } from '../../ui/states';
import { SupplierAccountCard } from '../bank-accounts/SupplierAccountCard';
import { HeldSuppliers, HoldDrawer } from '../invoices/holds';
import { formatScore } from './Score';
import { SupplierDrawer } from './SupplierDrawer';
import { SupplierPurchases } from './SupplierPurchases';

const BEST_SCORE = 5;

function Scores({ id, avgScore }: Supplier) {
  const scores = useQuery({ queryKey: ['supplier-scores', id], queryFn: () => api.suppliers.scores(id) });
  if (avgScore === null) return <Text c="dimmed">{t('supplierPage.noScores')}</Text>;

  return (
    <Group gap={28} wrap="nowrap">
      <Stack gap={0} align="center" px={8}>
        <Text fz={44} lh={1.1} fw={700}>
          {formatScore(avgScore)}
        </Text>
        <Text size="xs" c="dimmed">
          {t('supplierPage.outOf', { best: BEST_SCORE })}
        </Text>
      </Stack>
      <Stack gap={8} flex={1}>
        <Loaded query={scores} skeleton={<Skeleton height={105} />}>
          {(means) =>
            CRITERIA.map((criterion) => (
              <Group
                key={criterion}
                gap={12}
                wrap="nowrap"
                role="group"
                aria-label={t(`supplierPage.criterion.${criterion}`)}
              >
                <Text w={108}>{t(`supplierPage.criterion.${criterion}`)}</Text>
                <Progress
                  aria-hidden
                  flex={1}
                  size={10}
                  radius="xl"
                  bg="var(--cs-line)"
                  value={(Number(means[criterion]) / BEST_SCORE) * 100}
                />
                <Text fw={600} w={24} ta="right">
                  {formatScore(means[criterion] ?? EMPTY_CELL)}
                </Text>
              </Group>
            ))
          }
        </Loaded>
      </Stack>
    </Group>
  );
}

function Details({ active, category, taxNumber, email, address, paymentDays }: Supplier) {
  const mailLink = email && (
    <Anchor href={`mailto:${email.split('@').map(encodeURIComponent).join('@')}`}>{email}</Anchor>
  );
  const details = [
    { label: t('common.status'), value: <StatusBadge status={active ? 'active' : 'deactivated'} /> },
    { label: t('suppliersPage.category'), value: category },
    { label: t('suppliersPage.taxNumber'), value: taxNumber },
    { label: t('common.emailAddress'), value: mailLink },
    { label: t('supplierPage.address'), value: addressLines(address).join('\n') },
    {
      label: t('suppliersPage.paymentDays'),
      value: paymentDays !== null && t('supplierPage.days', { count: paymentDays }),
    },
  ];
  return (
    <SimpleGrid component="dl" cols={2} m={0} style={{ overflowWrap: 'anywhere' }}>
      {details.map(({ label, value }) => (
        <div key={label}>
          <Text component="dt" size="xs" c="dimmed" mb={2}>
            {label}
          </Text>
          <Text component="dd" style={{ whiteSpace: 'pre-line' }}>
            {value || EMPTY_CELL}
          </Text>
        </div>
      ))}
    </SimpleGrid>
  );
}

async function loadWithHold(id: string) {
  const [supplier, { dispute }] = await Promise.all([api.suppliers.get(id), api.suppliers.getHold(id)]);
  return { supplier, dispute };
}

export function SupplierPage() {
  const { id = '' } = useParams();
  const query = useQuery({ queryKey: ['supplier-with-hold', id], queryFn: () => loadWithHold(id) });
  const { roles } = useMe();
  const [holding, setHolding] = useState(false);
  const [editing, setEditing] = useState(false);

  return (
    <Loaded query={query} skeleton={<PageSkeleton />}>
      {({ supplier, dispute }) => (
        <>
          <PageHeader
            title={supplier.name}
            subtitle={t('common.supplier')}
            back={{ to: '/suppliers', label: t('supplierPage.allSuppliers') }}
          >
            {roles.includes('finance') && !dispute && (
              <Button
                variant="outline"
                leftSection={<Icon path={mdiPauseCircleOutline} />}
                onClick={() => setHolding(true)}
              >
                {t('holds.holdPayments')}
              </Button>
            )}
            {roles.includes('admin') && (
              <Button leftSection={<Icon path={mdiPencilOutline} />} onClick={() => setEditing(true)}>
                {t('common.edit')}
              </Button>
            )}
          </PageHeader>
          {dispute && <HeldSuppliers suppliers={[{ ...supplier, dispute }]} />}
          <SimpleGrid type="container" cols={{ base: 1, '800px': 2 }}>
            <Card title={t('supplierPage.details')}>
              <Details {...supplier} />
            </Card>
            <Card
              title={t('supplierPage.scores')}
              aside={
                <Text size="xs" c="dimmed">
                  {t('supplierPage.evaluations', { count: supplier.evaluationCount })}
                </Text>
              }
            >
              <Scores {...supplier} />
            </Card>
          </SimpleGrid>
          <SupplierAccountCard supplier={supplier} />
          <SupplierPurchases supplierId={supplier.id} />
          {holding && <HoldDrawer supplier={supplier} onClose={() => setHolding(false)} />}
          {editing && <SupplierDrawer opened={supplier} onClose={() => setEditing(false)} />}
        </>
      )}
    </Loaded>
  );
}
