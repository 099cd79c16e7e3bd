import { isApproved, type RequestDetail } from '@countersign/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilesOf } from '@/components/files/FileChips';
import { Invitations } from '@/components/quotes/Invitations';
import { RequestScreen } from '@/components/requests/RequestScreen';
import type { ScreenProps } from '@/components/routes';
import { Banner } from '@/components/ui/Banner';
import { RowsCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Body } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Note } from '@/components/ui/Text';
import { useUser } from '@/context/account';
import { useRates } from '@/queries/company';
import { BestPriceLink } from './BestPriceLink';
import { IncompleteOffers } from './IncompleteOffers';
import { hasLinePrices, showApprovalRates, showNoOffers, showRate } from './offer-labels';
import { OfferTable } from './OfferTable';
import { SelectionForm } from './SelectionForm';

export function OfferComparisonScreen({ route: { params } }: ScreenProps<'OfferComparison'>) {
  const { t } = useTranslation();
  return (
    <RequestScreen id={params.id} title={t('comparison.title')}>
      {(request) => <Comparison request={request} initialOfferId={params.offer} />}
    </RequestScreen>
  );
}

interface ComparisonProps {
  request: RequestDetail;
  /** The offer to start with. */
  initialOfferId?: string;
}

function Comparison({ request, initialOfferId }: ComparisonProps) {
  const { t } = useTranslation();
  // Once shown, the form stays, so that a typed reason survives someone else's selection.
  const [selecting, setSelecting] = useState(false);
  if (!selecting && request.actions.some(({ name }) => name === 'select_offer')) setSelecting(true);

  const empty = request.offers.length === 0;
  const inForm = selecting && !empty;
  const footnotes = <Footnotes request={request} />;
  const details = (
    <>
      <NotesAndQuotations request={request} />
      {/* Changing an invitation here would raise the request's version, and the selection would then conflict. */}
      <Invitations request={request} readOnly={inForm} />
    </>
  );
  if (inForm) {
    return (
      <SelectionForm request={request} initialOfferId={initialOfferId} footnotes={footnotes}>
        {details}
      </SelectionForm>
    );
  }
  return (
    <Body>
      <IncompleteOffers request={request} />
      <BestPriceLink request={request} />
      {empty ? (
        <EmptyState icon="tag-outline" title={t('comparison.empty')} text={showNoOffers(request)} />
      ) : (
        <OfferTable request={request} pickedId={request.selectedOfferId} />
      )}
      {footnotes}
      {details}
    </Body>
  );
}

function Footnotes({ request }: { request: RequestDetail }) {
  const { offers, missingRates } = request;
  const { t } = useTranslation();
  const { company } = useUser();
  const used = useRates().entered.filter((rate) => offers.some(({ currency }) => currency === rate.currency));
  const notes = [
    ...(isApproved(request)
      ? showApprovalRates(offers, company.currency)
      : used.map((rate) => showRate(rate, company.currency))),
    ...(offers.some(({ recoverableTax }) => recoverableTax) ? [t('comparison.netOfTax')] : []),
    ...(hasLinePrices(request) ? [t('comparison.lowestByTotal')] : []),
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
          {t('comparison.missingRates', { currencies: missingRates })}
        </Banner>
      )}
    </>
  );
}

/** Notes and quotations are too long for the table's columns. */
function NotesAndQuotations({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const offers = request.offers.filter(
    ({ id, notes }) => notes !== null || request.files.some(({ attachedTo }) => attachedTo === id),
  );
  if (offers.length === 0) return null;
  return (
    <Section title={t('comparison.notesAndQuotations')}>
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
