import { CRITERIA, isOpenOffer, type Decimal, type EvaluationView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { Deliveries } from '@/components/delivery/Deliveries';
import { showDeliveryStatus } from '@/components/delivery/delivery-labels';
import { showScore } from '@/components/evaluation/Stars';
import { Attach } from '@/components/files/Attach';
import { FileRow } from '@/components/files/FileRow';
import { UploadRow } from '@/components/files/UploadRow';
import { useUploads } from '@/components/files/uploads';
import { balanceOf, showFinanceStatus } from '@/components/finance/finance-labels';
import { FieldError } from '@/components/form/Field';
import { Offers } from '@/components/offers/Offers';
import { useAppNavigation } from '@/components/routes';
import { LinkButton } from '@/components/ui/Button';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Collapsible } from '@/components/ui/Collapsible';
import { LabelledValue } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { dotted, showAmount, toTyped } from '@/i18n/format';
import { selectedOfferOf } from '@/queries/request-selectors';

/** Offers, deliveries, finance, evaluation and files as collapsible sections. The current stage's starts open. */
export function RequestSections({ request }: { request: RequestDetail }) {
  const { stage, offers, quotes, finance, evaluation, files } = request;
  const supplier = selectedOfferOf(request)?.supplier.name;
  const notStarted = t('detail.notStarted');
  const sourcing = stage === 'offer' && offers.length + quotes.invitations.length + quotes.actions.length > 0;
  const hasAlternative =
    stage === 'final_approval' && offers.some((offer) => isOpenOffer(offer) || offer.actions.length > 0);

  return (
    <RowsCard>
      <Collapsible
        icon="tag-outline"
        title={t('detail.offers')}
        summary={
          offers.length > 0
            ? dotted(String(offers.length), supplier && t('detail.supplierSelected', { supplier }))
            : t('detail.none')
        }
        openAtFirst={sourcing || hasAlternative}
      >
        <Offers request={request} />
      </Collapsible>
      <Collapsible
        icon="truck-outline"
        title={t('stage.delivery')}
        summary={showDeliveryStatus(request) ?? notStarted}
        openAtFirst={(stage === 'delivery' && request.deliveries.length > 0) || request.returns.length > 0}
      >
        <Deliveries request={request} />
      </Collapsible>
      <Collapsible
        icon="cash-multiple"
        title={t('stage.finance')}
        summary={finance ? showFinanceStatus({ request, finance }) : notStarted}
        openAtFirst={stage === 'finance' || finance?.held}
      >
        <FinanceSummary request={request} />
      </Collapsible>
      <Collapsible
        icon="star-outline"
        title={t('stage.evaluation')}
        summary={evaluation ? t('evaluation.outOfFive', { score: toTyped(evaluation.average) }) : notStarted}
        openAtFirst={stage === 'done'}
      >
        <Scores evaluation={evaluation} />
      </Collapsible>
      <RequestFiles request={request} summary={files.length > 0 ? String(files.length) : t('detail.none')} />
    </RowsCard>
  );
}

function FinanceSummary({ request: { id, finance } }: { request: RequestDetail }) {
  const navigation = useAppNavigation();
  if (!finance) return <Note>{t('finance.notYet')}</Note>;
  const show = (amount: Decimal) => showAmount({ amount, currency: finance.currency });
  return (
    <>
      <LabelledValue label={t('finance.invoiced')} value={show(finance.invoiceAmount)} />
      <LabelledValue label={t('finance.paidSoFar')} value={show(finance.paid)} />
      <LabelledValue {...balanceOf(finance)} />
      <LinkButton icon="arrow-right" label={t('finance.open')} onPress={() => navigation.navigate('Finance', { id })} />
    </>
  );
}

function Scores({ evaluation }: { evaluation: EvaluationView | null }) {
  if (!evaluation) return <Note>{t('evaluation.notYet')}</Note>;
  return (
    <>
      {CRITERIA.map((criterion) => (
        <LabelledValue
          key={criterion}
          label={t(`evaluation.criteria.${criterion}`)}
          value={showScore(evaluation[criterion])}
        />
      ))}
      {evaluation.comment && <Note className="py-1">{evaluation.comment}</Note>}
    </>
  );
}

/** The uploads' state lives outside the section, so collapsing it loses none. */
function RequestFiles({ request, summary }: { request: RequestDetail; summary: string }) {
  const online = useOnline();
  const uploads = useUploads({ request, atOnce: true });
  return (
    <Collapsible icon="paperclip" title={t('files.title')} summary={summary}>
      <Divided>
        {request.files.map((file) => (
          <FileRow key={file.id} file={file} />
        ))}
        {uploads.items.map((upload) => (
          <UploadRow key={upload.file.id} upload={upload} uploads={uploads} />
        ))}
      </Divided>
      <FieldError message={uploads.problem} />
      {request.readOnly ? (
        request.files.length === 0 && <Note>{t('files.empty')}</Note>
      ) : (
        <Attach uploads={uploads}>
          {(open) => <LinkButton icon="paperclip" label={t('files.attachOne')} disabled={!online} onPress={open} />}
        </Attach>
      )}
    </Collapsible>
  );
}
