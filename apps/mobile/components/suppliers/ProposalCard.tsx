import type { RequestDetail, SupplierProposal } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { Linking, View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { ConfirmSheet } from '@/components/form/FormSheet';
import { useAppNavigation } from '@/components/routes';
import { Button, ButtonRow, LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { useProposalCalls } from '@/queries/supplier-proposals';

const TONES = { waiting: 'amber', accepted: 'green', declined: 'red' } as const;

interface ProposalProps {
  request: RequestDetail;
  proposal: SupplierProposal;
}

function OfferDraftButtons({ request, proposal: { id, status, details } }: ProposalProps) {
  const navigation = useAppNavigation();
  const online = useOnline();
  const { discard } = useProposalCalls(request.id);
  const [discarding, setDiscarding] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button small look="quiet" label={t('common.discard')} disabled={!online} onPress={() => setDiscarding(true)} />
        {availabilityOf(request, 'add_offer').enabled && (
          <Button
            small
            look="outline"
            label={t('newSupplier.open')}
            onPress={() => navigation.navigate('OfferEditor', { id: request.id, proposal: id })}
          />
        )}
      </ButtonRow>
      {discarding && (
        <ConfirmSheet
          icon="trash-can-outline"
          title={t('newSupplier.discardTitle')}
          text={
            status === 'waiting'
              ? t('newSupplier.discardText.waiting', { name: details.name })
              : t('newSupplier.discardText.answered')
          }
          label={t('common.discard')}
          onConfirm={() => discard(id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </>
  );
}

function ConsoleLink() {
  const toast = useToast();
  const { serverUrl } = useAccount();
  const open = () =>
    Linking.openURL(`${serverUrl ?? ''}/console/suppliers`).catch(() => toast(t('line.linkNotOpened')));
  return (
    <View className="-mb-2.5 items-start">
      <LinkButton icon="web" label={t('newSupplier.answer')} onPress={() => void open()} />
    </View>
  );
}

/** A proposed supplier on its request: for the buyer with their offer, and for administrators while it waits. */
export function ProposalCard({ request, proposal }: ProposalProps) {
  const { user } = useAccount();
  const { stacked } = useLayout();
  const { status, details, supplier, comment, offer, proposedBy } = proposal;
  const name = supplier?.name ?? details.name;
  return (
    <Card className="px-3.5 pb-3 pt-0.5">
      <View role="group" aria-label={name}>
        <Row
          leading={!stacked && <IconTile icon="store-outline" tone={TONES[status]} />}
          title={name}
          note={
            offer
              ? t(`newSupplier.card.${status}`, { comment: comment ?? '' })
              : t('newSupplier.card.proposedBy', { name: proposedBy.name })
          }
        />
        {offer && <OfferDraftButtons request={request} proposal={proposal} />}
        {status === 'waiting' && user?.roles.includes('admin') && <ConsoleLink />}
      </View>
    </Card>
  );
}
