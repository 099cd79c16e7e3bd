import {
  actorLabel,
  relativeDay,
  REMINDER_DAYS_BEFORE_NOTICE,
  RENEWAL_STATUSES,
  RenewalQuery,
  type Day,
  type ListedRenewal,
} from '@countersign/core';
import { Text } from '@mantine/core';
import { mdiAutorenew, mdiCalendarMonthOutline, mdiCheck, mdiClockAlertOutline, mdiStopCircleOutline } from '@mdi/js';
import { api } from '../../services/api';
import { useMe } from '../../services/session';
import { Card } from '../../ui/Card';
import { ExportButton } from '../../ui/ExportButton';
import { PageHeader } from '../../ui/PageHeader';
import { PagedTable } from '../../ui/PagedTable';
import type { Column } from '../../ui/Table';
import { TwoLines } from '../../ui/TwoLines';
import { Badge } from '../../ui/badges';
import { FilterBar, FilterChip, FilterMenu } from '../../ui/filters';
import { formatDay, formatMoney } from '../../ui/format';
import { t } from '../../ui/messages';
import { EmptyState } from '../../ui/states';
import { usePagedList } from '../../ui/usePagedList';
import { REQUEST_ROW_PROPS, RequestLink } from '../requests/request-columns';

const STATUS_STYLES = {
  due: { tone: 'amber', icon: mdiClockAlertOutline },
  upcoming: { tone: 'blue', icon: mdiCalendarMonthOutline },
  renewed: { tone: 'green', icon: mdiCheck },
  ending: { tone: 'grey', icon: mdiStopCircleOutline },
} as const;

function NoticeDay({ renewal: { noticeDueOn, status }, today }: { renewal: ListedRenewal; today: Day }) {
  const missed = status === 'due' && noticeDueOn < today;
  const distance = (
    <Text span inherit c={missed ? 'var(--cs-red-text)' : undefined}>
      {t(relativeDay(noticeDueOn, today))}
    </Text>
  );
  return <TwoLines main={formatDay(noticeDueOn)} below={distance} />;
}

const renewalColumns = (today: Day): Column<ListedRenewal>[] => [
  {
    header: t('renewalsPage.contract'),
    cell: (renewal) => <TwoLines main={<b>{renewal.title}</b>} below={<RequestLink request={renewal} />} />,
  },
  { header: t('common.supplier'), minor: true, cell: ({ supplier }) => supplier.name },
  {
    header: t('renewalsPage.noticeDue'),
    nowrap: true,
    cell: (renewal) => <NoticeDay renewal={renewal} today={today} />,
  },
  { header: t('renewalsPage.renews'), nowrap: true, cell: ({ renewsOn }) => formatDay(renewsOn) },
  {
    header: t('renewalsPage.whoDecides'),
    cell: ({ people, costCentre }) => (
      <TwoLines
        main={t('common.commaList', { items: people.map((person) => t(actorLabel(person))) })}
        below={costCentre}
      />
    ),
  },
  { header: t('requestColumn.total'), align: 'right', cell: ({ total }) => <b>{formatMoney(total)}</b> },
  {
    header: t('renewalsPage.outcome'),
    cell: ({ status, renewedAs }) => (
      <TwoLines
        main={<Badge label={t(`renewalsPage.status.${status}`)} {...STATUS_STYLES[status]} />}
        below={renewedAs && <RequestLink request={renewedAs} />}
      />
    ),
  },
];

export function RenewalsPage() {
  const { today } = useMe().company;
  const list = usePagedList({ name: 'renewals', schema: RenewalQuery, fetch: api.reports.renewals });
  return (
    <>
      <PageHeader
        title={t('renewalsPage.title')}
        subtitle={t('renewalsPage.subtitle', { days: REMINDER_DAYS_BEFORE_NOTICE })}
      >
        <ExportButton name="renewals" filters={list.params} variant="filled" />
      </PageHeader>
      <FilterBar>
        <FilterMenu
          anyLabel={t('renewalsPage.anyOutcome')}
          options={RENEWAL_STATUSES.map((value) => ({ value, label: t(`renewalsPage.status.${value}`) }))}
          value={list.params.status}
          onChange={(status) => list.set({ status })}
        />
        <FilterChip
          label={t('renewalsPage.withPast')}
          on={list.params.past ?? false}
          onChange={(on) => list.set({ past: on || undefined })}
        />
      </FilterBar>
      <Card flush>
        <PagedTable
          label={t('renewalsPage.title')}
          list={list}
          columns={renewalColumns(today)}
          empty={
            <EmptyState icon={mdiAutorenew} title={t('renewalsPage.emptyTitle')}>
              {t('renewalsPage.emptyHint')}
            </EmptyState>
          }
          {...REQUEST_ROW_PROPS}
        />
      </Card>
    </>
  );
}
