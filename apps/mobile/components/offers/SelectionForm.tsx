import { SelectionInput, type RequestDetail } from '@countersign/core';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { availabilityOf } from '@/components/actions/action-availability';
import { BudgetEffect } from '@/components/budget/BudgetEffect';
import { FormSheet } from '@/components/form/FormSheet';
import { FieldErrorCount, SubmitControl, TotalRow } from '@/components/form/SubmitControl';
import { TextField } from '@/components/form/TextField';
import { useSubmission, useValidatedForm } from '@/components/form/validated-form';
import { ReturnToRequest } from '@/components/requests/ActionForm';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { ActionBar, FormBody } from '@/components/ui/Screen';
import { WarningChips, WarningList } from '@/components/warnings/Warnings';
import { useLayout } from '@/context/layout';
import { useOnline } from '@/context/online';
import { useApi } from '@/context/services';
import { showAmount } from '@/i18n/format';
import { useRequestWrite } from '@/queries/requests';
import { AdvanceBanner } from './AdvanceBanner';
import { BestPriceLink } from './BestPriceLink';
import { IncompleteOffers } from './IncompleteOffers';
import { LinkedTotalBanner } from './LinkedTotalBanner';
import { hasLinePrices } from './offer-labels';
import { OfferTable } from './OfferTable';
import { SelectAndApproveSheet } from './SelectAndApproveSheet';
import { selectionQuestion } from './selection-question';

interface SelectionFormProps {
  request: RequestDetail;
  /** The offer to start with. */
  initialOfferId?: string;
  footnotes: ReactNode;
  /** Drawn below the reason field. */
  children: ReactNode;
}

export function SelectionForm({ request, initialOfferId, footnotes, children }: SelectionFormProps) {
  const { t } = useTranslation();
  const selectable = request.offers.filter((offer) => availabilityOf(offer, 'select_offer').enabled);
  const first = selectable.length === 1 ? selectable[0] : selectable.find(({ id }) => id === initialOfferId);
  const [offerId, setOfferId] = useState(first?.id);
  const [asking, setAsking] = useState(false);
  const [approving, setApproving] = useState(false);
  const online = useOnline();
  const [saved, setSaved] = useState(false);
  const form = useValidatedForm({ start: { reason: '' }, extraValues: { offerId }, schema: SelectionInput });
  const { isDirty } = useFormState({ control: form.control });

  const picked = request.offers.find(({ id }) => id === offerId);
  const { budget, warnings } = picked?.ifSelected ?? request;
  const { requests } = useApi();
  const send = useRequestWrite<SelectionInput>(request, (target, input) =>
    requests.selectOffer(target, { ...input, seenOfferWarnings: warnings.map(({ code }) => code) }),
  );
  const submission = useSubmission(form, (input) => send(input).then(() => setSaved(true)));

  const needsReason = picked !== undefined && !picked.cheapest;
  const question = selectionQuestion(request);
  const overall = availabilityOf(request, 'select_offer');
  const unpicked = overall.enabled ? { enabled: false, reason: t('comparison.pickOne') } : overall;
  const availability = picked ? availabilityOf(picked, 'select_offer') : unpicked;
  const mayApprove = picked?.approvalIfSelected?.enabled === true;
  const busy = submission.busy || saved;
  // A link would open its request underneath the sheet.
  const unlinkedWarnings = warnings.map((warning) => ({ ...warning, request: undefined }));
  const linkedTotal = picked && <LinkedTotalBanner request={request} total={picked.linkedTotal} />;
  // The prices by line push whatever follows the table out of sight.
  const { short, stacked } = useLayout();
  const noticesInBar = picked !== undefined && hasLinePrices(request) && !short && !stacked;
  if (asking && !question) setAsking(false);

  function pick(id: string) {
    setOfferId(id);
    form.clearErrors();
  }

  // Nobody should confirm a selection only to have it refused.
  function confirmIn(openSheet: (open: boolean) => void) {
    if (!needsReason || form.getValues('reason').trim()) void form.handleSubmit(() => openSheet(true))();
    else form.setError('reason', { message: t('refusal.reason_required') }, { shouldFocus: true });
  }

  function select() {
    if (question && !asking) return confirmIn(setAsking);
    setAsking(false);
    submission.run();
  }

  return (
    <>
      <FormBody>
        <IncompleteOffers request={request} />
        <BestPriceLink request={request} />
        <OfferTable request={request} pickedId={offerId} onPick={pick} />
        {footnotes}
        {!noticesInBar && linkedTotal}
        {picked && <AdvanceBanner offer={picked} />}
        <WarningList request={{ warnings }} />
        <TextField
          form={form}
          name="reason"
          multiline
          label={t('comparison.reason')}
          hint={needsReason ? t('comparison.reasonNeeded') : undefined}
        />
        {picked?.ifSelected && <BudgetEffect request={{ budget, status: request.status }} />}
        {children}
      </FormBody>
      <ActionBar>
        {noticesInBar && linkedTotal}
        {noticesInBar && <WarningChips request={{ warnings }} />}
        <FieldErrorCount form={form} />
        <SubmitControl
          icon={mayApprove ? undefined : 'check'}
          look={mayApprove ? 'outline' : 'primary'}
          label={t('action.select_offer.label')}
          availability={availability}
          beside={picked && <TotalRow label={picked.supplier.name} value={showAmount(picked)} />}
          submission={{ ...submission, run: select, busy }}
          onShowSaved={() => setSaved(true)}
        />
        {mayApprove && (
          <Button
            icon="check"
            label={t('action.select_and_approve.label')}
            disabled={!online || busy}
            onPress={() => confirmIn(setApproving)}
          />
        )}
      </ActionBar>
      <ReturnToRequest id={request.id} saved={saved} edited={isDirty} unanswered={submission.unanswered} />
      {approving && picked && (
        <SelectAndApproveSheet
          request={request}
          offerId={picked.id}
          reason={form.getValues('reason').trim()}
          onSaved={() => setSaved(true)}
          onClose={() => setApproving(false)}
        />
      )}
      {asking && picked && question && (
        <FormSheet
          title={question.title}
          text={question.text}
          titleIcon={{ icon: question.icon, tone: 'amber' }}
          onClose={() => setAsking(false)}
          submit={{ label: question.label, availability, submission: { run: select, busy: false, failure: null } }}
        >
          <Panel>
            <Row
              title={picked.supplier.name}
              note={t('offer.days', { count: picked.leadTimeDays })}
              value={showAmount(picked)}
            />
          </Panel>
          {linkedTotal}
          <AdvanceBanner offer={picked} />
          <WarningList request={{ warnings: unlinkedWarnings }} />
        </FormSheet>
      )}
    </>
  );
}
