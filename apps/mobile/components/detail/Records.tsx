import { CRITERIA, isOpenOffer, type Decimal, type EvaluationView, type RequestDetail } from '@countersign/core';
import { t } from 'i18next';
import { useAppNavigation } from '@/app/routes';
import { Deliveries } from '@/components/delivery/Deliveries';
import { showScore } from '@/components/evaluation/Stars';
import { Attach } from '@/components/files/Attach';
import { FileRow } from '@/components/files/FileRow';
import { UploadRow } from '@/components/files/UploadRow';
import { useUploads } from '@/components/files/uploads';
import { balanceOf, showFinanceStatus } from '@/components/finance/finance-words';
import { FieldError } from '@/components/form/Field';
import { Offers } from '@/components/offers/Offers';
import { chosenOffer, notVoided } from '@/components/requests/facts';
import { LinkButton } from '@/components/ui/Button';
import { Divided, RowsCard } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { Fact } from '@/components/ui/Row';
import { Note } from '@/components/ui/Text';
import { useOnline } from '@/context/online';
import { dotted, showAmount, toTyped } from '@/i18n/format';

/** What the stages have added to the request, each in a fold. The one that the present stage is about starts open. */
export function Records({ request }: { request: RequestDetail }) {
  const { stage, offers, quotes, finance, evaluation, files } = request;
  const supplier = chosenOffer(request)?.supplier.name;
  const lastDelivery = notVoided(request.deliveries).at(-1);
  const notStarted = t('detail.notStarted');
  const sourcing = stage === 'offer' && offers.length + quotes.invitations.length + quotes.actions.length > 0;
  const hasAlternative =
    stage === 'final_approval' && offers.some((offer) => isOpenOffer(offer) || offer.actions.length > 0);

  return (
    <RowsCard>
      <Fold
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
      </Fold>
      <Fold
        icon="truck-outline"
        title={t('stage.delivery')}
        summary={lastDelivery ? t(`status.${lastDelivery.status}`) : notStarted}
        openAtFirst={stage === 'delivery' && request.deliveries.length > 0}
      >
        <Deliveries request={request} />
      </Fold>
      <Fold
        icon="cash-multiple"
        title={t('stage.finance')}
        summary={finance ? showFinanceStatus(finance) : notStarted}
        openAtFirst={stage === 'finance' || finance?.held}
      >
        <FinanceSummary request={request} />
      </Fold>
      <Fold
        icon="star-outline"
        title={t('stage.evaluation')}
        summary={evaluation ? t('evaluation.outOfFive', { score: toTyped(evaluation.average) }) : notStarted}
        openAtFirst={stage === 'done'}
      >
        <Scores evaluation={evaluation} />
      </Fold>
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
      <Fact label={t('finance.invoiced')} value={show(finance.invoiceAmount)} />
      <Fact label={t('finance.paidSoFar')} value={show(finance.paid)} />
      <Fact {...balanceOf(finance)} />
      <LinkButton icon="arrow-right" label={t('finance.open')} onPress={() => navigation.navigate('Finance', { id })} />
    </>
  );
}

function Scores({ evaluation }: { evaluation: EvaluationView | null }) {
  if (!evaluation) return <Note>{t('evaluation.notYet')}</Note>;
  return (
    <>
      {CRITERIA.map((criterion) => (
        <Fact key={criterion} label={t(`evaluation.criteria.${criterion}`)} value={showScore(evaluation[criterion])} />
      ))}
      {evaluation.comment && <Note className="py-1">{evaluation.comment}</Note>}
    </>
  );
}

/** Holds its uploads outside the fold, so that folding it away loses none. */
function RequestFiles({ request, summary }: { request: RequestDetail; summary: string }) {
  const online = useOnline();
  const uploads = useUploads({ request, atOnce: true });
  return (
    <Fold icon="paperclip" title={t('files.title')} summary={summary}>
      <Divided>
        {request.files.map((file) => (
          <FileRow key={file.id} file={file} />
        ))}
        {uploads.items.map((upload) => (
          <UploadRow key={upload.file.id} upload={upload} uploads={uploads} />
        ))}
      </Divided>
      <FieldError message={uploads.problem} />
      <Attach uploads={uploads}>
        {(open) => <LinkButton icon="paperclip" label={t('files.attachOne')} disabled={!online} onPress={open} />}
      </Attach>
    </Fold>
  );
}
