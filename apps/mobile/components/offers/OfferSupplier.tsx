import type { OfferView, RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveWhen } from '@/components/form/leave-when-done';
import { SubmitControl } from '@/components/form/SubmitControl';
import { useAttempt } from '@/components/form/validated-form';
import { useAppNavigation } from '@/components/routes';
import { ProposeSupplierSheet } from '@/components/suppliers/ProposeSupplierSheet';
import { SupplierField } from '@/components/suppliers/SupplierField';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/Toast';
import type { OfferDraftState } from './offer-draft';
import type { OfferFormState } from './offer-values';

interface OfferSupplierProps {
  request: RequestDetail;
  form: OfferFormState;
  draft: OfferDraftState;
  /** The one that the requester named. */
  suggested?: OfferView['supplier'];
}

/** A new offer's supplier: one from the list, or one that the buyer proposes. */
export function OfferSupplier({ request, form, draft, suggested }: OfferSupplierProps) {
  const [searched, setSearched] = useState<string>();
  const { proposal } = draft;
  const unlisted = useWatch({ control: form.control, name: 'supplierId' }) === '' ? proposal : undefined;

  function propose(name: string) {
    draft.expectProposal();
    setSearched(name);
  }
  return (
    <>
      <SupplierField
        form={form}
        name="supplierId"
        start={proposal?.supplier ?? suggested}
        proposedName={unlisted?.status === 'waiting' ? unlisted.details.name : undefined}
        onPropose={propose}
      />
      {unlisted?.status === 'waiting' && (
        <Banner tone="amber" icon="clock-outline" lead={t('newSupplier.waiting')}>
          {t('newSupplier.keptAsTyped')}
        </Banner>
      )}
      {unlisted?.status === 'declined' && (
        <Banner
          tone="red"
          icon="close-circle-outline"
          lead={t('newSupplier.declined', { name: unlisted.details.name })}
          action={{ label: t('newSupplier.again'), onPress: () => propose('') }}
        >
          {t('newSupplier.afterDecline', { comment: unlisted.comment ?? '' })}
        </Banner>
      )}
      {proposal && draft.autosaveFailed && (
        <Banner
          urgent
          tone="red"
          icon="alert-circle-outline"
          action={{ label: t('common.retry'), onPress: draft.autosave }}
        >
          {t('newSupplier.notKept')}
        </Banner>
      )}
      {searched !== undefined && (
        <ProposeSupplierSheet
          request={request}
          searched={searched}
          earlier={proposal}
          readDraft={draft.read}
          onClose={() => setSearched(undefined)}
        />
      )}
    </>
  );
}

/** Takes the place of "Save offer" while the supplier waits for an administrator. */
export function KeepForLater({ request, draft }: Pick<OfferSupplierProps, 'request' | 'draft'>) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const [kept, setKept] = useState(false);
  const submission = useAttempt(async () => {
    await draft.save();
    toast(t('newSupplier.kept'));
    setKept(true);
  });
  useLeaveWhen(kept, () => navigation.popTo('RequestDetail', { id: request.id }));
  return <SubmitControl icon="check" label={t('newSupplier.keep')} submission={submission} />;
}
