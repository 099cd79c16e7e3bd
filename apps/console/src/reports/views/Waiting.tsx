import { PageQuery } from '@countersign/core';
import { api } from '../../api';
import { Card } from '../../ui/Card';
import { PagedTable } from '../../ui/PagedTable';
import { t } from '../../ui/messages';
import { usePagedList } from '../../ui/usePagedList';
import { OPENS_REQUESTS } from '../request-columns';
import { NothingWaiting, waitingColumns } from '../waiting-columns';
import { ReportHeader } from './ReportHeader';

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
          {...OPENS_REQUESTS}
        />
      </Card>
    </>
  );
}
