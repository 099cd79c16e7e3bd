import { checkNotPast, checkRecoverableTax, convert, type OfferView, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { availabilityOf } from '@/components/actions/action-availability';
import { FilesOf } from '@/components/files/FileChips';
import { FileField } from '@/components/files/FileFields';
import { useUploads } from '@/components/files/uploads';
import { CurrencyField } from '@/components/form/CurrencyField';
import { DateField } from '@/components/form/DateField';
import { OptionalField } from '@/components/form/OptionalField';
import { useSuggestedValue } from '@/components/form/suggested-value';
import { TaxField } from '@/components/form/TaxField';
import { TextField } from '@/components/form/TextField';
import { useValidatedForm } from '@/components/form/validated-form';
import { ActionForm } from '@/components/requests/ActionForm';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { SupplierField } from '@/components/suppliers/SupplierField';
import { Banner } from '@/components/ui/Banner';
import { SideBySide } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useToday, useUser } from '@/context/account';
import { useLayout } from '@/context/layout';
import { useApi } from '@/context/services';
import { showAmount, showMoney } from '@/i18n/format';
import { useRates } from '@/queries/company';
import { estimateOf } from '@/queries/request-selectors';
import { useLastLeadTime } from '@/queries/suggestions';
import { useSupplier } from '@/queries/suppliers';
import { LinePrices } from './LinePrices';
import { ownProposals, useOfferDraft, withDraft } from './offer-draft';
import { showRate } from './offer-labels';
import {
  checkPrices,
  newOfferValues,
  offerValues,
  OfferWithPrices,
  readOffer,
  typedMoney,
  type OfferFormState,
} from './offer-values';
import { KeepForLater, OfferSupplier } from './OfferSupplier';

export function OfferEditorScreen({ route: { params } }: ScreenProps<'OfferEditor'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={params.id} title={params.offer ? t('action.correct_offer.label') : t('action.add_offer.label')}>
      {(request) => {
        const offer = request.offers.find(({ id }) => id === params.offer);
        return <OfferForm key={offer?.id} request={request} offer={offer} proposalId={params.proposal} />;
      }}
    </RequestScreen>
  );
}

interface OfferFormProps {
  request: RequestDetail;
  offer?: OfferView;
  /** Of the proposed supplier whose offer is being finished. */
  proposalId?: string;
}

function OfferForm({ request, offer, proposalId }: OfferFormProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { company } = useUser();
  const { requests } = useApi();
  const uploads = useUploads({ request });
  const [suggested] = useState(offer ? undefined : newOfferValues(request, today));
  const suggestedSupplier = useSupplier(suggested?.supplierId).data;
  const start = { ...offerValues(request, offer), ...suggested };
  const resumed = ownProposals(request).find(({ id }) => id === proposalId);
  const form = useValidatedForm({
    start,
    entered: resumed && withDraft(start, request.lines, resumed),
    read: (values) => readOffer(request.lines, values),
    schema: OfferWithPrices,
    check: (input) =>
      (input.validUntil === offer?.validUntil ? undefined : checkNotPast('validUntil', input.validUntil, today)) ??
      checkRecoverableTax(input.recoverableTax, input.amount, input.currency) ??
      checkPrices(request.lines, input),
  });
  const [currency, supplierId] = useWatch({ control: form.control, name: ['currency', 'supplierId'] });
  const draft = useOfferDraft({ request, form, uploads, proposalId });
  const awaitsSupplier = draft.proposal?.status === 'waiting' && supplierId === '';

  return (
    <ActionForm
      request={request}
      form={form}
      uploads={uploads}
      write={(target, { prices, ...terms }) => {
        const input = { ...terms, lines: Object.values(prices) };
        if (offer) return requests.changeOffer(target, offer.id, input);
        const fileIds = [...draft.earlierFiles.map(({ id }) => id), ...(terms.fileIds ?? [])];
        return requests.addOffer(target, { ...input, fileIds, proposalId: draft.proposal?.id });
      }}
      kept={draft.proposal && !draft.failed}
      instead={awaitsSupplier ? <KeepForLater request={request} draft={draft} /> : undefined}
      submit={{
        label: t('offer.save'),
        availability: offer ? availabilityOf(offer, 'correct_offer') : availabilityOf(request, 'add_offer'),
      }}
    >
      {offer ? (
        <SupplierField form={form} name="supplierId" start={offer.supplier} />
      ) : (
        <OfferSupplier request={request} form={form} draft={draft} suggested={suggestedSupplier} />
      )}
      <AmountFields form={form} request={request} estimate={suggested?.amount} />
      {currency !== company.currency && <Conversion form={form} currency={currency} />}
      <SideBySide shares={[3, 4]}>
        <LeadTimeField form={form} isNew={!offer} />
        <DateField form={form} name="validUntil" label={t('offer.validUntil')} earliest={today} />
      </SideBySide>
      <LinePrices form={form} lines={request.lines} offer={offer} estimate={suggested?.amount} />
      <TextField form={form} name="notes" label={t('offer.notes')} multiline />
      <FileField label={t('offer.quotation')} prompt={t('offer.attach')} uploads={uploads}>
        {offer && <FilesOf request={request} itemId={offer.id} />}
        <FilesOf request={{ files: draft.earlierFiles }} itemId={null} />
      </FileField>
      <TaxField form={form} name="recoverableTax" currency={currency} />
      <OptionalField
        form={form}
        name="advancePercent"
        prompt={t('offer.addAdvance')}
        label={t('offer.advance')}
        hint={t('offer.advanceHint')}
        unit="%"
        inputMode="decimal"
      />
      <OptionalField
        form={form}
        name="reference"
        prompt={t('offer.addReference')}
        label={t('offer.reference')}
        hint={t('offer.referenceHint')}
        autoCorrect={false}
      />
    </ActionForm>
  );
}

/** `estimate` is what the amount started as. The hint says so until it is changed. */
function AmountFields({
  form,
  request,
  estimate,
}: {
  form: OfferFormState;
  request: RequestDetail;
  estimate?: string;
}) {
  const { t } = useTranslation();
  const { stacked } = useLayout();
  const isEstimate = useWatch({
    control: form.control,
    name: 'amount',
    compute: (amount) => amount !== '' && amount === estimate,
  });
  const hint = isEstimate
    ? t('offer.fromEstimate', { amount: showAmount(estimateOf(request)) })
    : t('common.totalPayable');
  return (
    <View className="gap-1">
      <SideBySide shares={[5, 3]}>
        <TextField
          form={form}
          name="amount"
          label={t('common.amount')}
          hint={stacked ? hint : undefined}
          inputMode="decimal"
          selectTextOnFocus={isEstimate}
        />
        <CurrencyField form={form} name="currency" />
      </SideBySide>
      {!stacked && <Note className="px-1">{hint}</Note>}
    </View>
  );
}

/** In a new offer it follows the chosen supplier's last one, until the buyer types another. */
function LeadTimeField({ form, isNew }: { form: OfferFormState; isNew: boolean }) {
  const { t } = useTranslation();
  const [supplierId, typed] = useWatch({ control: form.control, name: ['supplierId', 'leadTimeDays'] });
  const last = String(useLastLeadTime(isNew ? supplierId : '') ?? '');
  useSuggestedValue(form, 'leadTimeDays', last);
  const isSuggested = last !== '' && typed === last;
  return (
    <TextField
      form={form}
      name="leadTimeDays"
      label={t('offer.leadTime')}
      hint={isSuggested ? t('offer.asLastTime') : undefined}
      unit={t('offer.dayUnit')}
      inputMode="numeric"
      selectTextOnFocus={isSuggested}
    />
  );
}

/** What an amount in another currency comes to, as it is typed. */
function Conversion({ form: { control }, currency }: { form: OfferFormState; currency: string }) {
  const { t } = useTranslation();
  const { company } = useUser();
  const { rates, entered } = useRates();
  const typed = useWatch({ control, name: 'amount' });

  const rate = entered.find((candidate) => candidate.currency === currency);
  if (!rate) {
    return (
      <Banner tone="amber" icon="swap-horizontal">
        {t('offer.noRate', { currency })}
      </Banner>
    );
  }
  const amount = typedMoney(typed, currency);
  const converted = amount?.minor ? convert(amount, company.currency, rates) : null;
  return (
    <Banner tone="ink" icon="swap-horizontal" lead={converted ? `≈ ${showMoney(converted)}` : undefined}>
      {converted && '\n'}
      {showRate(rate, company.currency)}
    </Banner>
  );
}
