import { mayRead, type ProposedSupplier, type WaitingSupplier } from '@countersign/core';
import { Anchor, Box, Group, Stack, Text } from '@mantine/core';
import { mdiCheck, mdiStorePlusOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'react-router';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/IconDisc';
import { SmallButton } from '../../ui/SmallButton';
import { formatAgo } from '../../ui/format-ago';
import { t } from '../../ui/messages';
import { toast } from '../../ui/toast';
import { useAction } from '../../ui/useAction';
import { requestUrl } from '../requests/links';
import { CorrectProposalDrawer, DeclineProposalDrawer, ExistingSupplierDrawer } from './proposal-drawers';

const OTHER_ANSWERS = ['correct', 'useExisting', 'decline'] as const;
type OtherAnswer = (typeof OTHER_ANSWERS)[number];

const DRAWERS = { correct: CorrectProposalDrawer, useExisting: ExistingSupplierDrawer, decline: DeclineProposalDrawer };

/** All that one click would save, so that nothing is added unseen. */
function describe({ taxNumber, email, address, paymentDays }: ProposedSupplier): string {
  const place = [address.street, address.postcode, address.town, address.country].filter(Boolean);
  const items = [
    taxNumber,
    email ?? '',
    t('common.commaList', { items: place }),
    paymentDays === null ? '' : t('proposedSuppliers.paymentDays', { count: paymentDays }),
  ].filter(Boolean);
  return items.length > 0 ? t('common.dottedList', { items }) : t('proposedSuppliers.onlyName');
}

function Details({ proposed: { details, proposals, proposedAt, listed } }: { proposed: WaitingSupplier }) {
  return (
    <Box flex="1 1 260px" style={{ overflowWrap: 'anywhere' }}>
      <Text fw={600} lh={1.3}>
        {details.name}
      </Text>
      <Text fz={13}>{describe(details)}</Text>
      <Group fz={13} c="dimmed" style={{ gap: '0 12px' }}>
        {proposals.map(({ id, proposedBy, request }) => (
          <Anchor key={id} href={requestUrl(request)} fz="inherit">
            {t('proposedSuppliers.proposal', { name: proposedBy.name, number: request.number })}
          </Anchor>
        ))}
        {formatAgo(proposedAt)}
      </Group>
      {listed && (
        <Anchor component={Link} to={`/suppliers/${listed.id}`} fz={13} c="var(--cs-amber-text)" underline="always">
          {t(listed.active ? 'proposedSuppliers.listed' : 'proposedSuppliers.listedInactive', { name: listed.name })}
        </Anchor>
      )}
    </Box>
  );
}

function Answers({ proposed, onOther }: { proposed: WaitingSupplier; onOther: (answer: OtherAnswer) => void }) {
  const { name } = proposed.details;
  const add = useAction(async () => {
    await api.supplierProposals.accept(proposed.id, { supplier: proposed.details });
    toast(t('proposedSuppliers.added', { name }));
  });
  return (
    <Group gap={8}>
      {OTHER_ANSWERS.map((answer) => (
        <SmallButton
          key={answer}
          aria-label={t(`proposedSuppliers.${answer}Named`, { name })}
          onClick={() => onOther(answer)}
        >
          {t(`proposedSuppliers.${answer}`)}
        </SmallButton>
      ))}
      <SmallButton
        variant="filled"
        icon={mdiCheck}
        aria-label={t('proposedSuppliers.addNamed', { name })}
        loading={add.busy}
        onClick={add.run}
      >
        {t('suppliersPage.addSupplier')}
      </SmallButton>
    </Group>
  );
}

/** Renders nothing while no proposal waits. */
export function ProposedSuppliers() {
  const me = useMe();
  const [open, setOpen] = useState<{ proposed: WaitingSupplier; Drawer: (typeof DRAWERS)[OtherAnswer] }>();
  const { data } = useQuery({
    queryKey: ['supplier proposals'],
    queryFn: api.supplierProposals.list,
    enabled: mayRead(me, ['admin']),
  });
  const waiting = data?.items ?? [];
  return (
    <>
      {waiting.length > 0 && (
        <Card title={t('proposedSuppliers.title')}>
          <Stack component="ul" aria-label={t('proposedSuppliers.title')} gap={12} m={0} p={0}>
            {waiting.map((proposed) => (
              <Group key={proposed.id} component="li" gap={12}>
                <IconDisc icon={mdiStorePlusOutline} tone="amber" size={36} />
                <Details proposed={proposed} />
                {me.roles.includes('admin') && (
                  <Answers proposed={proposed} onOther={(answer) => setOpen({ proposed, Drawer: DRAWERS[answer] })} />
                )}
              </Group>
            ))}
          </Stack>
        </Card>
      )}
      {open && <open.Drawer proposed={open.proposed} onClose={() => setOpen(undefined)} />}
    </>
  );
}
