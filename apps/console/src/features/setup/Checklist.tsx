import type { CompanySummary, Role } from '@countersign/core';
import { Box, Button, Grid, Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import {
  mdiAccountCheckOutline,
  mdiAccountMultipleOutline,
  mdiCellphone,
  mdiCheck,
  mdiEmailOutline,
  mdiStoreOutline,
  mdiWalletOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useSummary } from '../../company/queries';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { t } from '../../ui/messages';
import { WelcomeBanner } from '../users/WelcomeBanner';
import { AppAddress } from './AppAddress';
import { MailStatus, TestMailButton } from './mail-status';

interface ChecklistItem {
  title: string;
  icon: string;
  done: boolean;
  detail: ReactNode;
  action: ReactNode;
}

const linkButton = (to: string, label: string) => (
  <Button component={Link} to={to} size="xs" variant="outline">
    {label}
  </Button>
);

const missingRole = (role: Role) => (role === 'final_approver' ? t('checklist.approverWithLimit') : t(`role.${role}`));

function checklistItems({
  mail,
  users,
  unstaffedRoles,
  suppliers,
  costCentres,
  hasRequests,
}: CompanySummary): ChecklistItem[] {
  return [
    {
      title: t('checklist.mailWorks'),
      icon: mdiEmailOutline,
      done: mail.state === 'working',
      detail: <MailStatus {...mail} />,
      action: <TestMailButton {...mail} />,
    },
    {
      title: t('checklist.people'),
      icon: mdiAccountMultipleOutline,
      done: users.active > 1,
      detail: users.active > 1 ? t('checklist.peopleDone', { count: users.active }) : t('checklist.peopleToDo'),
      action: linkButton('/import?kind=users', t('checklist.importPeople')),
    },
    {
      title: t('checklist.roles'),
      icon: mdiAccountCheckOutline,
      done: unstaffedRoles.length === 0,
      detail:
        unstaffedRoles.length > 0
          ? t('checklist.rolesToDo', { roles: unstaffedRoles.map(missingRole) })
          : t('checklist.rolesDone'),
      action: linkButton('/users', t('checklist.giveRoles')),
    },
    {
      title: t('checklist.suppliers'),
      icon: mdiStoreOutline,
      done: suppliers.active > 0,
      detail:
        suppliers.active > 0 ? t('checklist.suppliersDone', { count: suppliers.active }) : t('checklist.suppliersToDo'),
      action: linkButton('/import?kind=suppliers', t('checklist.importSuppliers')),
    },
    {
      title: t('checklist.costCentres'),
      icon: mdiWalletOutline,
      done: costCentres.active > 0,
      detail:
        costCentres.active > 0
          ? t('checklist.costCentresDone', { count: costCentres.active })
          : t('checklist.costCentresToDo'),
      action: linkButton('/import?kind=cost-centres', t('checklist.importCostCentres')),
    },
    {
      title: t('checklist.firstRequest'),
      icon: mdiCellphone,
      done: hasRequests,
      detail: hasRequests ? t('checklist.firstRequestDone') : t('checklist.firstRequestToDo'),
      action: null,
    },
  ];
}

function ChecklistCard() {
  const summary = useSummary().data;
  if (!summary || (summary.hasRequests && summary.suppliers.active > 0 && summary.unstaffedRoles.length === 0))
    return null;

  const items = checklistItems(summary);
  const progress = (
    <Text fz={13} c="dimmed">
      {t('checklist.progress', { count: items.filter(({ done }) => done).length, total: items.length })}
    </Text>
  );
  return (
    <Card title={t('checklist.title')} aside={progress}>
      <Stack>
        <Grid gap={32} align="center">
          <Grid.Col span={{ base: 12, sm: 8 }}>
            <Stack component="ol" aria-label={t('checklist.listLabel')} gap={14} m={0} p={0}>
              {items.map(({ title, icon, done, detail, action }) => (
                <Group component="li" key={title} gap={12} wrap="nowrap">
                  <IconDisc size={36} icon={done ? mdiCheck : icon} tone={done ? 'green' : 'ink'} />
                  <Box flex={1}>
                    <Text fw={600}>
                      <VisuallyHidden>{done ? t('checklist.done') : t('checklist.toDo')} </VisuallyHidden>
                      {title}
                    </Text>
                    <Text component="div" fz={13} c="dimmed">
                      {detail}
                    </Text>
                  </Box>
                  {!done && action}
                </Group>
              ))}
            </Stack>
          </Grid.Col>
          <Grid.Col span={{ base: 12, sm: 4 }}>
            <AppAddress {...summary} />
          </Grid.Col>
        </Grid>
        <WelcomeBanner />
      </Stack>
    </Card>
  );
}

/** Shown to administrators until every role is filled, there is a supplier, and the first request has been raised. */
export function Checklist() {
  return useMe().roles.includes('admin') && <ChecklistCard />;
}
