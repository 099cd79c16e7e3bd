import type { IncomingInvoice } from '@countersign/core';
import { ActionIcon, Text } from '@mantine/core';
import { mdiChevronDown, mdiChevronUp } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Navigate, useNavigate, useParams } from 'react-router';
import { useMe } from '../../services/session';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { formatDateTime } from '../../ui/format';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { Loaded, PageSkeleton } from '../../ui/states';
import { ClosedPanel } from './ClosedPanel';
import { DocumentViewer } from './DocumentViewer';
import { RecordForm } from './RecordForm';
import classes from './Review.module.css';
import { invoicePath, LIST_PATH, nameOf, sellerOf } from './labels';
import { LastStepBanner, type LastStep } from './outcomes';
import { documentQuery, invoiceQuery, overviewQuery } from './queries';
import { ShortcutHints, useShortcut } from './shortcuts';

function titleOf(invoice: IncomingInvoice): string {
  const { invoiceNumber, creditNote } = invoice.read;
  const number = nameOf(invoice);
  return invoiceNumber ? t(`invoiceReview.title.${creditNote ? 'creditNote' : 'invoice'}`, { number }) : number;
}

function subtitleOf(invoice: IncomingInvoice, timeZone: string): string {
  const { source, addedAt, addedBy: name } = invoice;
  const when = formatDateTime(addedAt, timeZone);
  const added = name ? t('invoiceReview.addedBy', { when, name }) : t('invoiceReview.added', { when });
  return t('common.dottedList', {
    items: [sellerOf(invoice) ?? [], t(`invoiceReview.source.${source}`), added].flat(),
  });
}

function Review({ invoice }: { invoice: IncomingInvoice }) {
  const { id, closed, entries } = invoice;
  const { timeZone } = useMe().company;
  const navigate = useNavigate();
  const [step, setStep] = useState<LastStep>();
  const toCheck = useQuery(overviewQuery).data?.toCheck ?? [];
  // Ids rise with time, so this invoice has its place in the queue even if it is not in it.
  const [previous, next] = [toCheck.findLast((other) => other < id), toCheck.find((other) => other > id)];
  const goTo = (other: string | undefined) => () => void navigate(invoicePath(other));
  useShortcut('previous', goTo(previous));
  useShortcut('next', goTo(next));
  // Loaded ahead, so that the next one is there at once.
  useQuery({ ...invoiceQuery(next ?? id), enabled: Boolean(next) });
  useQuery({ ...documentQuery(next ?? id), enabled: Boolean(next) });

  // The forms go first, so that they do not ask about leaving.
  if (step) return <Navigate to={invoicePath(next)} state={step} />;
  return (
    <div className={classes.review}>
      <PageHeader
        title={titleOf(invoice)}
        subtitle={subtitleOf(invoice, timeZone)}
        back={{ to: closed ? `${LIST_PATH}?status=${invoice.status}` : LIST_PATH, label: t('invoiceReview.back') }}
      >
        {toCheck.includes(id) && (
          <Text c="dimmed">
            {t('invoiceReview.position', { position: toCheck.indexOf(id) + 1, total: toCheck.length })}
          </Text>
        )}
        {(!closed || toCheck.length > 0) && (
          <>
            <ActionIcon
              size={40}
              variant="light"
              aria-label={t('invoiceReview.previous')}
              data-repeats
              disabled={!previous}
              onClick={goTo(previous)}
            >
              <Icon path={mdiChevronUp} size={24} />
            </ActionIcon>
            <ActionIcon
              size={40}
              variant="light"
              aria-label={t('invoiceReview.next')}
              data-repeats
              disabled={!next}
              onClick={goTo(next)}
            >
              <Icon path={mdiChevronDown} size={24} />
            </ActionIcon>
          </>
        )}
      </PageHeader>
      <LastStepBanner />
      <div className={classes.sides}>
        <DocumentViewer invoice={invoice} />
        {closed ? (
          <ClosedPanel invoice={invoice} closed={closed} />
        ) : (
          <RecordForm key={entries.length} invoice={invoice} onDone={(message) => setStep({ id, message })} />
        )}
      </div>
      <UnlessReadOnly>{!closed && <ShortcutHints />}</UnlessReadOnly>
    </div>
  );
}

export function InvoiceReviewPage() {
  const { id = '' } = useParams();
  return (
    <Loaded query={useQuery(invoiceQuery(id))} skeleton={<PageSkeleton />}>
      {(invoice) => <Review key={invoice.id} invoice={invoice} />}
    </Loaded>
  );
}
