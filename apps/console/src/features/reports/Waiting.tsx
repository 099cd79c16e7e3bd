import { PageQuery } from '@countersign/core';
import { api } from '../../services/api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { t } from '../../ui/messages';
import { usePagedList } from '../../ui/usePagedList';
import { REQUEST_ROW_PROPS } from '../requests/request-columns';
import { ReportHeader } from './ReportHeader';
import { NothingWaiting, waitingColumns } from './waiting-columns';

export function Waiting() {
  const list = usePagedList({ name: 'waiting', schema: PageQuery, fetch: api.reports.waiting });
  return (
    <>
      <ReportHeader subtitle={t('waitingReport.subtitle')} filters={{}} />
      <Card flush>
        <PagedTable
          label={t('waitingReport.title')}
          list={list}
          columns={waitingColumns()}
          empty={<NothingWaiting />}
          {...REQUEST_ROW_PROPS}
        />
      </Card>
    </>
  );
}
