import { INCOMING_STATUSES, IncomingInvoiceQuery, money, sum, toAmount, type Amount } from '@countersign/core';
import { Button, Text } from '@mantine/core';
import { mdiCheckAll, mdiInboxOutline, mdiMagnify } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { Link, useNavigate } from 'react-router';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { ActionBar } from '../../ui/ActionBar';
import { Card } from '../../ui/Card';
import { DropZone } from '../../ui/DropZone';
import { Icon } from '../../ui/Icon';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import { confirm } from '../../ui/confirm';
import { FilterBar, FilterChip, SearchBox } from '../../ui/filters';
import { t } from '../../ui/messages';
import { UnlessReadOnly } from '../../ui/read-only';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { formatAmounts } from '../../ui/format-lists';
import { incomingColumns } from './columns';
import { invoicePath, nameOf } from './labels';
import { LastStepBanner, RecordingOutcome, UploadOutcome } from './outcomes';
import { overviewQuery } from './queries';
import { useRecordReady } from './useRecordReady';
import { useUploads } from './useUploads';

function totalsOf(amounts: Amount[]): Amount[] {
  return [...new Set(amounts.map(({ currency }) => currency))].map((currency) => {
    const parts = amounts.filter((each) => each.currency === currency).map(({ amount }) => money(amount, currency));
    return toAmount(sum(parts, currency));
  });
}

const ACCEPTED_FILES = '.pdf,.xml,.zip,.jpg,.jpeg,.png,.gif,.webp,.heic,.tif,.tiff';

const confirmLeaving = () =>
  confirm({
    title: t('incomingPage.leaveTitle'),
    body: t('incomingPage.leaveBody'),
    confirmLabel: t('incomingPage.leave'),
    cancelLabel: t('incomingPage.stay'),
  });

export function IncomingInvoicesPage() {
  const { timeZone } = useMe().company;
  const navigate = useNavigate();
  const list = usePagedList({
    name: 'incoming invoices',
    schema: IncomingInvoiceQuery,
    defaults: { status: 'open' },
    fetch: (query) =>
      api.incomingInvoices.list(query.status === 'open' ? { ...query, order: 'asc', total: true } : query),
  });
  const { status = 'open', q } = list.params;
  const overview = useQuery(overviewQuery).data;
  const { ready = [], toCheck = [] } = overview ?? {};
  const uploads = useUploads();
  const recording = useRecordReady(ready);
  const { run } = recording;
  useLeaveGuard(uploads.busy || recording.busy, confirmLeaving);

  function add(files: File[]) {
    if (!recording.busy) recording.forget();
    uploads.add(files);
  }

  const isWaiting = ready.length + toCheck.length > 0;
  const counts = isWaiting
    ? t('incomingPage.counts', { ready: ready.length, toCheck: toCheck.length })
    : t('incomingPage.nothingWaits');
  const readySum = (
    <Text span fw={600} c="var(--cs-text)">
      {recording.busy && run
        ? t('incomingPage.recording', { done: run.recorded.length + run.refused.length, total: run.total })
        : t('incomingPage.readySum', {
            count: ready.length,
            amounts: formatAmounts(totalsOf(ready.map(({ amount }) => amount))),
          })}
    </Text>
  );
  const empty = q ? (
    <EmptyState icon={mdiMagnify} title={t('common.nothingMatches')}>
      {t('incomingPage.noMatchHint')}
    </EmptyState>
  ) : (
    <EmptyState icon={mdiInboxOutline} title={t(`incomingPage.empty.${status}.title`)}>
      {t(`incomingPage.empty.${status}.hint`)}
    </EmptyState>
  );

  return (
    <>
      <PageHeader title={t('incomingPage.title')} subtitle={overview && counts} />
      <UnlessReadOnly>
        <DropZone
          title={t('incomingPage.drop')}
          hint={t('incomingPage.formats')}
          accept={ACCEPTED_FILES}
          add={add}
          progress={
            uploads.busy && {
              label: t('incomingPage.reading', { done: uploads.done, count: uploads.total }),
              share: uploads.share,
            }
          }
        />
      </UnlessReadOnly>
      {uploads.total === 0 && !run && <LastStepBanner />}
      {!uploads.busy && <UploadOutcome {...uploads} {...(run && { added: 0, repeated: 0 })} />}
      {run && !recording.busy && <RecordingOutcome {...run} />}
      <FilterBar>
        <SearchBox placeholder={t('incomingPage.searchHint')} value={q} onChange={(typed) => list.set({ q: typed })} />
        {INCOMING_STATUSES.map((each) => (
          <FilterChip
            key={each}
            label={t(`incomingPage.status.${each}`)}
            on={each === status}
            onChange={() => list.set({ status: each })}
          />
        ))}
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('incomingPage.title')}
          list={list}
          columns={incomingColumns(status, timeZone)}
          rowKey={({ id }) => id}
          open={{
            label: (invoice) => t('common.openNamed', { name: nameOf(invoice) }),
            run: ({ id }) => navigate(invoicePath(id)),
          }}
          empty={empty}
        />
      </Card>
      {status === 'open' && isWaiting && (
        <UnlessReadOnly>
          <ActionBar status={ready.length > 0 ? readySum : t('incomingPage.noneReady')}>
            {toCheck.length > 0 && (
              <Button component={Link} to={invoicePath(toCheck[0])} variant={ready.length > 0 ? 'outline' : 'filled'}>
                {t('incomingPage.check', { count: toCheck.length })}
              </Button>
            )}
            {ready.length > 0 && (
              <Button loading={recording.busy} leftSection={<Icon path={mdiCheckAll} />} onClick={recording.start}>
                {t('incomingPage.record', { count: ready.length })}
              </Button>
            )}
          </ActionBar>
        </UnlessReadOnly>
      )}
    </>
  );
}
