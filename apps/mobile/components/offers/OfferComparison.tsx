import { SelectionInput, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { FilesOf } from '@/components/files/FileChips';
import { useCheckedForm } from '@/components/form/checked-form';
import { Tally } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { permitFor } from '@/components/requests/permits';
import { RequestScreen } from '@/components/requests/RequestScreen';
import { StepForm } from '@/components/requests/StepForm';
import { Banner } from '@/components/ui/Banner';
import { RowsCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Body } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { showAmount } from '@/i18n/format';
import { useRates } from '@/queries/company';
import { showRate } from './offer-words';
import { OfferTable } from './OfferTable';

export function OfferComparisonScreen({ route: { params } }: ScreenProps<'OfferComparison'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={params.id} title={t('comparison.title')}>
      {(request) => <Offered request={request} wanted={params.offer} />}
    </RequestScreen>
  );
}

interface OfferedProps {
  request: RequestDetail;
  /** The offer to start with. */
  wanted?: string;
}

function Offered({ request, wanted }: OfferedProps) {
  const { t } = useTranslation();
  // Once shown, the form stays, so that a typed reason survives someone else's selection.
  const [selecting, setSelecting] = useState(false);
  if (!selecting && request.actions.some(({ name }) => name === 'select_offer')) setSelecting(true);

  if (request.offers.length === 0)
    return <EmptyState icon="tag-outline" title={t('comparison.empty')} text={t('offer.notYet')} />;
  if (selecting) return <SelectionForm request={request} wanted={wanted} />;
  return (
    <Body>
      <OfferTable request={request} pickedId={request.selectedOfferId} />
      <Footnotes request={request} />
      <SmallPrint request={request} />
    </Body>
  );
}

function SelectionForm({ request, wanted }: OfferedProps) {
  const { t } = useTranslation();
  const selectable = request.offers.filter((offer) => permitFor(offer, 'select_offer').enabled);
  const first = selectable.length === 1 ? selectable[0] : selectable.find(({ id }) => id === wanted);
  const [offerId, setOfferId] = useState(first?.id);
  const picked = request.offers.find(({ id }) => id === offerId);
  const form = useCheckedForm({ start: { reason: '' }, held: { offerId }, schema: SelectionInput });
  const overall = permitFor(request, 'select_offer');
  const unpicked = overall.enabled ? { enabled: false, reason: t('comparison.pickOne') } : overall;

  function pick(id: string) {
    setOfferId(id);
    form.clearErrors();
  }

  return (
    <StepForm
      request={request}
      form={form}
      write={(requests, target, input) => requests.selectOffer(target, input)}
      submit={{
        label: t('action.select_offer'),
        permit: picked ? permitFor(picked, 'select_offer') : unpicked,
        beside: picked && <Tally label={picked.supplier.name} value={showAmount(picked)} />,
      }}
    >
      <OfferTable request={request} pickedId={offerId} onPick={pick} />
      <Footnotes request={request} />
      <TextField
        form={form}
        name="reason"
        multiline
        label={t('comparison.reason')}
        hint={picked && !picked.cheapest ? t('comparison.reasonNeeded') : undefined}
      />
      <SmallPrint request={request} />
    </StepForm>
  );
}

function Footnotes({ request: { offers, missingRates } }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { company } = useUser();
  const used = useRates().entered.filter((rate) => offers.some(({ currency }) => currency === rate.currency));
  const notes = [
    ...used.map((rate) => showRate(rate, company.currency)),
    ...(offers.some(({ recoverableTax }) => recoverableTax) ? [t('comparison.netOfTax')] : []),
  ];
  return (
    <>
      {notes.length > 0 && (
        <Note variant="caption" className="text-center">
          {notes.join('\n')}
        </Note>
      )}
      {missingRates.length > 0 && (
        <Banner tone="amber" icon="swap-horizontal">
          {t('comparison.missingRates', { currencies: missingRates.join(', ') })}
        </Banner>
      )}
    </>
  );
}

/** Notes and quotations are too long for the table's columns. */
function SmallPrint({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const offers = request.offers.filter(
    ({ id, notes }) => notes !== null || request.files.some(({ attachedTo }) => attachedTo === id),
  );
  if (offers.length === 0) return null;
  return (
    <Section title={t('comparison.smallPrint')}>
      <RowsCard>
        {offers.map(({ id, supplier, notes }) => (
          <View key={id}>
            <Row title={supplier.name} note={notes} />
            <FilesOf request={request} itemId={id} />
          </View>
        ))}
      </RowsCard>
    </Section>
  );
}
