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
import { useSummary } from '../company/queries';
import { useMe } from '../session/me';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { formatCount } from '../ui/format';
import { t } from '../ui/messages';
import { WelcomeBanner } from '../users/WelcomeBanner';
import { AppAddress } from './AppAddress';
import { MailState, TestMailButton } from './mail';

interface Step {
  title: string;
  icon: string;
  done: boolean;
  detail: ReactNode;
  action: ReactNode;
}

const goTo = (to: string, label: string) => (
  <Button component={Link} to={to} size="xs" variant="outline">
    {label}
  </Button>
);

const vacancy = (role: Role) => (role === 'final_approver' ? `${t(`role.${role}`)} with a limit` : t(`role.${role}`));

function stepsOf({ mail, users, unstaffedRoles, suppliers, costCentres, hasRequests }: CompanySummary): Step[] {
  return [
    {
      title: 'Mail works',
      icon: mdiEmailOutline,
      done: mail.state === 'working',
      detail: <MailState {...mail} />,
      action: <TestMailButton {...mail} />,
    },
    {
      title: 'People',
      icon: mdiAccountMultipleOutline,
      done: users.active > 1,
      detail:
        users.active > 1
          ? `${formatCount(users.active, 'person', 'people')} can sign in.`
          : 'Any list with names and e-mail addresses will do.',
      action: goTo('/import?kind=users', 'Import people'),
    },
    {
      title: 'Someone for every stage',
      icon: mdiAccountCheckOutline,
      done: unstaffedRoles.length === 0,
      detail:
        unstaffedRoles.length > 0
          ? `Still needed: ${unstaffedRoles.map(vacancy).join(', ')}.`
          : 'Each role has a holder.',
      action: goTo('/users', 'Give roles'),
    },
    {
      title: 'Suppliers',
      icon: mdiStoreOutline,
      done: suppliers.active > 0,
      detail:
        suppliers.active > 0
          ? `Buyers choose from ${formatCount(suppliers.active, 'supplier')}.`
          : 'Buyers need them to enter offers. Names are enough.',
      action: goTo('/import?kind=suppliers', 'Import suppliers'),
    },
    {
      title: 'Cost centres and budgets',
      icon: mdiWalletOutline,
      done: costCentres.active > 0,
      detail:
        costCentres.active > 0
          ? `Requesters choose from ${formatCount(costCentres.active, 'cost centre')}.`
          : 'Optional. Without them, requesters type their own.',
      action: goTo('/import?kind=cost-centres', 'Import cost centres'),
    },
    {
      title: 'The first request',
      icon: mdiCellphone,
      done: hasRequests,
      detail: hasRequests ? 'Purchasing has begun.' : 'Pass on the app’s address, or send the welcome mail.',
      action: null,
    },
  ];
}

function Steps() {
  const summary = useSummary().data;
  if (!summary || (summary.hasRequests && summary.suppliers.active > 0 && summary.unstaffedRoles.length === 0))
    return null;

  const steps = stepsOf(summary);
  const progress = (
    <Text fz={13} c="dimmed">
      {steps.filter(({ done }) => done).length} of {steps.length} done
    </Text>
  );
  return (
    <Card title="Get your company ready" aside={progress}>
      <Stack>
        <Grid gap={32} align="center">
          <Grid.Col span={{ base: 12, sm: 8 }}>
            <Stack component="ol" aria-label="Set-up steps" gap={14} m={0} p={0}>
              {steps.map(({ title, icon, done, detail, action }) => (
                <Group component="li" key={title} gap={12} wrap="nowrap">
                  <IconDisc size={36} icon={done ? mdiCheck : icon} tone={done ? 'green' : 'ink'} />
                  <Box flex={1}>
                    <Text fw={600}>
                      <VisuallyHidden>{done ? 'Done: ' : 'To do: '}</VisuallyHidden>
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

/** Shown to administrators until the company can take a purchase through every stage, and has begun its first. */
export function Checklist() {
  return useMe().roles.includes('admin') && <Steps />;
}
