import {
  NO_ADDRESS,
  PostalAddressInput,
  ProposedSupplierInput,
  type OfferDraftInput,
  type ProposedSupplier,
  type RequestDetail,
  type SupplierProposal,
} from '@countersign/core';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { LinkButton } from '@/components/ui/Button';
import { SideBySide } from '@/components/ui/Section';
import { useToast } from '@/components/ui/Toast';
import { useApi } from '@/context/services';
import { fromTyped } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';

/** Each part of the address is a field of its own. */
const SupplierForm = ProposedSupplierInput.omit({ address: true })
  .extend(PostalAddressInput.shape)
  .transform(({ street, postcode, town, country, ...rest }) => ({
    ...rest,
    address: { street, postcode, town, country },
  }));

const valuesOf = (details: Partial<ProposedSupplier>) => ({
  name: details.name ?? '',
  taxNumber: details.taxNumber ?? '',
  email: details.email ?? '',
  ...(details.address ?? NO_ADDRESS),
  paymentDays: String(details.paymentDays ?? ''),
});

const FOLDED = ['street', 'postcode', 'town', 'country', 'paymentDays'] as const;

interface ProposeSupplierSheetProps {
  request: RequestDetail;
  /** What the buyer looked for in the list. */
  searched: string;
  /** The offer's earlier proposal, which this one replaces. */
  earlier: SupplierProposal | undefined;
  readDraft: () => Promise<OfferDraftInput>;
  onClose: () => void;
}

export function ProposeSupplierSheet({ request, searched, earlier, readDraft, onClose }: ProposeSupplierSheetProps) {
  const toast = useToast();
  const send = useRequestWrite(request, useApi().supplierProposals.send);
  const [replaced] = useState(earlier);
  const start = valuesOf(searched || !replaced ? { name: searched } : replaced.details);
  const [unfolded, setUnfolded] = useState(FOLDED.some((name) => start[name] !== ''));
  const form = useValidatedForm({
    start,
    focus: start.name ? undefined : 'name',
    read: (values) => ({ ...values, paymentDays: fromTyped(values.paymentDays) || null }),
    schema: SupplierForm,
  });
  const submission = useSubmission(form, async (details) => {
    await send({ ...details, ...(await readDraft()), replacesId: replaced?.id });
    toast(t('newSupplier.sent'));
    onClose();
  });

  return (
    <FormSheet
      title={t('newSupplier.title')}
      text={t('newSupplier.text')}
      titleIcon={{ icon: 'store-outline', tone: 'blue' }}
      edited={form.formState.isDirty}
      submit={{
        label: t('newSupplier.send'),
        icon: 'send-outline',
        availability: availabilityOf(request, 'add_offer'),
        submission,
      }}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('newSupplier.name')} autoCapitalize="words" autoCorrect={false} />
      <TextField
        form={form}
        name="taxNumber"
        label={t('newSupplier.taxNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="email"
        label={t('newSupplier.email')}
        hint={t('newSupplier.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {unfolded ? (
        <>
          <TextField form={form} name="street" label={t('newSupplier.street')} />
          <SideBySide shares={[2, 3]}>
            <TextField form={form} name="postcode" label={t('newSupplier.postcode')} autoCapitalize="characters" />
            <TextField form={form} name="town" label={t('newSupplier.town')} />
          </SideBySide>
          <SideBySide shares={[3, 2]}>
            <TextField form={form} name="country" label={t('newSupplier.country')} />
            <TextField form={form} name="paymentDays" label={t('newSupplier.paymentDays')} inputMode="numeric" />
          </SideBySide>
        </>
      ) : (
        <View className="-my-1.5 items-start px-1">
          <LinkButton icon="plus-circle-outline" label={t('newSupplier.more')} onPress={() => setUnfolded(true)} />
        </View>
      )}
    </FormSheet>
  );
}
